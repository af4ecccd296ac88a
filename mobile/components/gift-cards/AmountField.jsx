import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { useFormField } from '../../hooks/ui';
import { MoneyField } from '../money';
import { Chips, Stack } from '../ui';

const USUAL_CENTS = [2500, 5000, 7500, 10_000];

/** A card's value: typed, or one of the usual amounts. */
export function AmountField({ control, label }) {
  const { t } = useTranslation();
  const format = useFormat();
  const field = useFormField(control, 'initialCents');

  return (
    <Stack gap="sm">
      <MoneyField {...field} label={label} />
      <Chips
        wrap
        label={t('Usual values')}
        options={USUAL_CENTS.map((value) => ({
          value,
          label: format.price(value),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Stack>
  );
}
