import { BIN_TYPES, MAX_BINS_OF_A_TYPE } from '@curbloop/domain/plans';
import { useTranslation } from 'react-i18next';

import { Field, Stack, Stepper } from '../ui';
import { formField } from '../ui/fields/formField';

const LOOKS = {
  trash: { icon: 'trash-can-outline' },
  recycling: { icon: 'recycle', tone: 'info' },
  yard: { icon: 'leaf', tone: 'warning' },
};

/** Holds `[{type, count}]`, without the types of which there are none. */
export const BinsField = formField(function BinsField({
  value,
  onChange,
  label,
  hint,
  error,
  disabled,
}) {
  const { t } = useTranslation();

  const bins = Object.keys(BIN_TYPES).map(
    (type) => value?.find((bin) => bin.type === type) ?? { type, count: 0 },
  );

  const setCount = (type, count) =>
    onChange(
      bins
        .map((bin) => (bin.type === type ? { type, count } : bin))
        .filter((bin) => bin.count > 0),
    );

  return (
    <Field label={label} hint={hint} error={error}>
      <Stack gap="sm">
        {bins.map(({ type, count }) => (
          <Stepper
            key={type}
            {...LOOKS[type]}
            label={t(BIN_TYPES[type].label)}
            value={count}
            max={MAX_BINS_OF_A_TYPE}
            disabled={disabled}
            onChange={(next) => setCount(type, next)}
          />
        ))}
      </Stack>
    </Field>
  );
});
