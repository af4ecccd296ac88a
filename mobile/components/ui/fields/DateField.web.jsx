import { useState } from 'react';

import { useTheme } from '../../../hooks/ui';
import { ClearButton } from '../controls/ClearButton';
import { browserInputStyle } from './browserInputStyle';
import { BoxedField, useBoxedInput } from './BoxedField';
import { formField } from './formField';

// While a year is being typed, the browser reports it as 0002, 0020 and 0202.
const isWhole = (date) => date >= '1000';

export const DateField = formField(function DateField({
  value,
  onChange,
  min,
  max,
  clearable,
  ref,
  ...field
}) {
  const { box, input } = useBoxedInput(field);
  const theme = useTheme();
  const [unfinished, setUnfinished] = useState(null);

  function change({ target }) {
    setUnfinished(isWhole(target.value) ? null : target.value);
    onChange(isWhole(target.value) ? target.value : null);
  }

  function blur() {
    setUnfinished(null);
    input.onBlur();
  }

  return (
    <BoxedField {...box}>
      <input
        ref={ref}
        type="date"
        {...input}
        value={unfinished ?? value ?? ''}
        min={min}
        max={max ?? '9999-12-31'}
        disabled={box.disabled}
        onChange={change}
        onBlur={blur}
        style={browserInputStyle(theme, Boolean(value))}
      />

      {clearable && !!value && !box.disabled && (
        <ClearButton onPress={() => onChange(null)} />
      )}
    </BoxedField>
  );
});
