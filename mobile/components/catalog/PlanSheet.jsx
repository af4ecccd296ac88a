import {
  BILLING_MODES,
  FREQUENCIES,
  MAX_BINS_OF_A_TYPE,
  priceFor,
} from '@curbloop/domain/plans';
import { planInput } from '@curbloop/domain/schemas/catalog';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { useZodForm } from '../../hooks/ui';
import { optionsOf } from '../../utils/optionsOf';
import { MoneyField } from '../money';
import {
  Banner,
  ChipsField,
  FormSheet,
  Row,
  SelectField,
  Stepper,
  SwitchField,
  TextField,
} from '../ui';

const NEW_PLAN = {
  name: '',
  frequency: 'weekly',
  billingMode: 'per_visit',
  binsIncluded: 1,
  priceCents: null,
  extraBinCents: 0,
  soldOnline: true,
};

function ExamplePrice({ terms }) {
  const { t } = useTranslation();
  const format = useFormat();

  const count = Math.max(2, terms.binsIncluded + 1);
  const cents = priceFor(terms, [{ count }]);

  if (terms.priceCents === null || Number.isNaN(cents)) return null;

  const values = { bins: count, price: format.price(cents) };

  return (
    <Banner
      tone="brand"
      icon="calculator-variant-outline"
      message={
        terms.billingMode === 'monthly'
          ? t('A home with {{bins}} bins pays {{price}} a month.', values)
          : t('A home with {{bins}} bins pays {{price}} a visit.', values)
      }
    />
  );
}

export function PlanSheet({ plan, ...sheet }) {
  const { t } = useTranslation();
  const form = useZodForm(planInput, { ...NEW_PLAN, ...plan });
  const { control } = form;
  const terms = useWatch({ control });

  function keepBillingPossible(frequency) {
    if (frequency === 'one_time') form.setValue('billingMode', 'per_visit');
  }

  return (
    <FormSheet
      {...sheet}
      title={plan.id ? t('Edit plan') : t('New plan')}
      subtitle={
        plan.id && t('Current customers keep the terms they agreed to.')
      }
      form={form}
      submitLabel={t('Save plan')}
    >
      <TextField
        control={control}
        name="name"
        label={t('Plan name')}
        hint={t('Customers see it at sign-up and on invoices.')}
        autoComplete="off"
      />

      <SelectField
        control={control}
        name="frequency"
        label={t('How often')}
        options={optionsOf(FREQUENCIES, t)}
        onChange={keepBillingPossible}
      />

      {terms.frequency !== 'one_time' && (
        <ChipsField
          control={control}
          name="billingMode"
          label={t('Billing')}
          options={optionsOf(BILLING_MODES, t)}
        />
      )}

      <Row align="start">
        <MoneyField
          flex
          control={control}
          name="priceCents"
          label={
            terms.billingMode === 'monthly'
              ? t('Price a month')
              : t('Price a visit')
          }
        />
        <MoneyField
          flex
          control={control}
          name="extraBinCents"
          label={t('Each extra bin')}
        />
      </Row>

      <Stepper
        control={control}
        name="binsIncluded"
        label={t('Bins included')}
        max={MAX_BINS_OF_A_TYPE}
      />

      <SwitchField
        control={control}
        name="soldOnline"
        label={t('Offer it online')}
        hint={t('Shows on your sign-up page')}
      />

      <ExamplePrice terms={terms} />
    </FormSheet>
  );
}
