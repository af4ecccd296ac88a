import { addDays } from '@curbloop/domain/dates';
import { JOB_KINDS } from '@curbloop/domain/schedule/jobs';
import { extraVisitInput } from '@curbloop/domain/schemas/schedule';
import { useTranslation } from 'react-i18next';

import { MoneyField } from '../../../components/money';
import { ChoiceCard, DateField, FormSheet } from '../../../components/ui';
import { useFormat, useMe, useToday } from '../../../hooks/data';
import { useAddVisit, useSubscription } from '../../../hooks/schedule';
import { useFormField, useZodForm } from '../../../hooks/ui';

export function ExtraVisitSheet({
  customer,
  kind: firstKind = 'extra',
  onClose,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const isOwner = useMe().role === 'owner';
  const { data: subscription } = useSubscription(customer.id);
  const add = useAddVisit();

  const form = useZodForm(extraVisitInput, {
    customerId: customer.id,
    kind: firstKind,
    date: addDays(today, 1),
    amountCents: null,
  });
  const kind = useFormField(form.control, 'kind');

  const choice = (value) => ({
    title: t(JOB_KINDS[value]),
    selected: kind.value === value,
    onPress: () => kind.onChange(value),
  });

  return (
    <FormSheet
      title={t('Add a visit')}
      subtitle={customer.name}
      form={form}
      submitLabel={t('Add visit')}
      onSubmit={add.mutateAsync}
      onClose={onClose}
    >
      <ChoiceCard
        {...choice('extra')}
        hint={t('Charged when it is done')}
        value={subscription && format.price(subscription.extraVisitCents)}
      />
      <ChoiceCard
        {...choice('reclean')}
        hint={t('To put a poor clean right')}
        value={format.price(0)}
      />

      <DateField
        control={form.control}
        name="date"
        label={t('Date')}
        min={today}
      />

      {isOwner && kind.value === 'extra' && (
        <MoneyField
          control={form.control}
          name="amountCents"
          placeholder=""
          label={t('A different price (optional)')}
        />
      )}
    </FormSheet>
  );
}
