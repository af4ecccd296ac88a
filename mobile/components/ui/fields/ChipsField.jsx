import { Chips } from '../controls/Chips';
import { Field } from './Field';
import { formField } from './formField';

export const ChipsField = formField(function ChipsField({
  label,
  hint,
  error,
  ...chips
}) {
  return (
    <Field label={label} hint={hint} error={error}>
      <Chips label={label} wrap {...chips} />
    </Field>
  );
});
