import { addDays } from '@curbloop/domain/dates';
import { PRICE_NOTICE_DAYS } from '@curbloop/domain/schedule/calendar';
import { priceChangeInput } from '@curbloop/domain/schemas/schedule';
import { useTranslation } from 'react-i18next';

import { MoneyField } from '../../../components/money';
import { Preview } from '../../../components/schedule';
import {
  CheckboxField,
  DateField,
  FormSheet,
  Grid,
  SelectField,
} from '../../../components/ui';
import { useFormat, useToday } from '../../../hooks/data';
import {
  useAnnouncePriceChange,
  usePriceChangePreview,
} from '../../../hooks/schedule';
import { useFormField, useZodForm } from '../../../hooks/ui';

const describePreview = (t, format) => (preview) => ({
  title: preview.customerCount
    ? t('{{count}} customers get a new price', {
        count: preview.customerCount,
        defaultValue_one: '{{count}} customer gets a new price',
      })
    : t("This changes nobody's price"),
  notes: [
    preview.customerCount > 0 &&
      t('Monthly revenue changes by about {{amount}}.', {
        amount: format.money(preview.monthlyGainCents),
      }),
    preview.customerCount > 0 &&
      preview.unchangedCount > 0 &&
      t('{{count}} keep their price.', {
        count: preview.unchangedCount,
        defaultValue_one: '{{count}} keeps their price.',
      }),
  ],
  noEmailCount: preview.noEmailCount,
  total: preview.customerCount,
  rows: preview.customers.map(({ id, name, fromCents, toCents }) => ({
    id,
    title: name,
    value: format.money(toCents),
    valueHint: t('was {{price}}', { price: format.money(fromCents) }),
  })),
});

export function PriceChangeSheet({ plans, firstPlan, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const announce = useAnnouncePriceChange();
  const { min, max } = PRICE_NOTICE_DAYS;

  const form = useZodForm(priceChangeInput, {
    planId: firstPlan.id,
    priceCents: firstPlan.priceCents,
    extraBinCents: firstPlan.extraBinCents,
    date: addDays(today, max),
    includeOwnPrices: false,
  });
  const { control } = form;
  const planId = useFormField(control, 'planId');
  const preview = usePriceChangePreview(form);

  function choosePlan(id) {
    const plan = plans.find((each) => each.id === id);

    planId.onChange(id);
    form.setValue('priceCents', plan.priceCents);
    form.setValue('extraBinCents', plan.extraBinCents);
  }

  return (
    <FormSheet
      title={t('Change a price')}
      subtitle={t('For the customers already on a plan')}
      form={form}
      submitLabel={t('Send the notice')}
      onSubmit={announce.mutateAsync}
      onClose={onClose}
    >
      <SelectField
        label={t('Plan')}
        options={plans.map(({ id, name }) => ({ value: id, label: name }))}
        value={planId.value}
        error={planId.error}
        onChange={choosePlan}
      />

      <Grid minWidth={120} maxColumns={2}>
        <MoneyField
          control={control}
          name="priceCents"
          label={t('New price')}
        />
        <MoneyField
          control={control}
          name="extraBinCents"
          label={t('Each extra bin')}
        />
      </Grid>

      <DateField
        control={control}
        name="date"
        label={t('Starts on')}
        hint={t('Customers are told today, {{min}} to {{max}} days ahead.', {
          min,
          max,
        })}
        min={addDays(today, min)}
        max={addDays(today, max)}
      />
      <CheckboxField
        control={control}
        name="includeOwnPrices"
        label={t('Include customers who have their own price')}
      />

      <Preview query={preview} describe={describePreview(t, format)} />
    </FormSheet>
  );
}
