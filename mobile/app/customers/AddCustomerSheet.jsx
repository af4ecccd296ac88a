import { ONE_BIN } from '@curbloop/domain/customers';
import { BILLING_MODES, priceFor } from '@curbloop/domain/plans';
import { customerInput } from '@curbloop/domain/schemas/customers';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BinsField, ContactFields, zoneIn } from '../../components/customers';
import {
  ChipsField,
  Divider,
  FormSheet,
  SelectField,
  TextField,
} from '../../components/ui';
import { usePlans } from '../../hooks/catalog';
import { useAddCustomer, useCustomerCheck } from '../../hooks/customers';
import { useFormat, useMe } from '../../hooks/data';
import { useConfirm, useZodForm } from '../../hooks/ui';

const BLANK = {
  name: '',
  address: '',
  email: '',
  phone: '',
  smsConsent: false,
  language: 'en',
  zoneId: null,
  bins: ONE_BIN,
  planId: null,
  firstDate: null,
  notes: '',
};

function PlanField({ control, bins, planId }) {
  const { t } = useTranslation();
  const format = useFormat();
  const plans = usePlans({ archived: false }).data?.items ?? [];

  const labelOf = (plan) =>
    `${plan.name} · ${format.price(priceFor(plan, bins))} ${t(BILLING_MODES[plan.billingMode].unit)}`;

  return (
    <SelectField
      control={control}
      name="planId"
      label={t('Plan')}
      hint={
        planId
          ? undefined
          : t('Without a plan they are saved as a lead, with no visits.')
      }
      options={[
        { value: null, label: t('No plan yet') },
        ...plans.map((plan) => ({ value: plan.id, label: labelOf(plan) })),
      ]}
    />
  );
}

export function AddCustomerSheet({ onOpen, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { services } = useMe();
  const confirm = useConfirm();
  const addCustomer = useAddCustomer();

  const form = useZodForm(customerInput, BLANK);
  const { control } = form;
  const typed = useWatch({ control });
  const check = useCustomerCheck(typed);

  const zone = zoneIn(check, typed.zoneId);
  const dates = zone?.firstDates ?? [];
  const firstDate = dates.find((date) => date === typed.firstDate);
  const isOutside = Boolean(check?.postcode) && !zone;
  const saveLabel = typed.planId
    ? t('Save customer')
    : t('Save without a plan');

  function leaveFor(id) {
    onClose();
    onOpen(id);
  }

  async function openDuplicate(id) {
    const agreed = await confirm({
      title: t('Open that customer instead?'),
      message: t("What you typed here won't be saved."),
      confirmLabel: t('Open'),
    });

    if (agreed) leaveFor(id);
  }

  async function save(values) {
    const zoneId = values.zoneId === zone?.id ? values.zoneId : null;
    const customer = await addCustomer.mutateAsync({
      ...values,
      zoneId,
      firstDate,
    });

    leaveFor(customer.id);
  }

  return (
    <FormSheet
      title={t('New customer')}
      form={form}
      submitLabel={isOutside ? t('Add to the waitlist') : saveLabel}
      onSubmit={save}
      onClose={onClose}
    >
      <ContactFields
        form={form}
        check={check}
        offersTexts={services.sms}
        onOpenDuplicate={openDuplicate}
      />

      <Divider />
      <BinsField control={control} name="bins" label={t('Bins')} />

      {!isOutside && (
        <PlanField control={control} bins={typed.bins} planId={typed.planId} />
      )}

      {typed.planId && dates.length > 0 && (
        <ChipsField
          label={t('First visit')}
          options={dates.map((value) => ({
            value,
            label: format.dateLabel(value, 'medium'),
          }))}
          value={firstDate ?? dates[0]}
          onChange={(date) => form.setValue('firstDate', date)}
        />
      )}

      <TextField
        multiline
        control={control}
        name="notes"
        label={t('Notes')}
        hint={t('Only the office sees these.')}
      />
    </FormSheet>
  );
}
