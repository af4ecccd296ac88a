import { parseDollars, toDollars } from '@curbloop/domain/money';

import { NumberField } from '../ui';

/** Dollars are typed, and cents are held. */
export function MoneyField(field) {
  return (
    <NumberField
      decimal
      prefix="$"
      placeholder="0.00"
      parse={parseDollars}
      print={toDollars}
      {...field}
    />
  );
}
