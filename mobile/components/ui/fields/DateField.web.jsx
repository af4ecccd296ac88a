import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../../../hooks/ui';
import { IconButton } from '../controls/IconButton';
import { browserInputStyle } from './browserInputStyle';
import { Field, InputBox } from './Field';
import { formField } from './formField';

// While a year is being typed, the browser reports it as 0002, 0020 and 0202.
const isWhole = (date) => date >= '1000';

export const DateField = formField(function DateField({
  label,
  hideLabel,
  hint,
  error,
  flex,
  value,
  onChange,
  onBlur,
  min,
  max,
  clearable,
  disabled,
  ref,
}) {
  const { t } = useTranslation();
  const theme = useTheme();
  const noteId = useId();
  const [isFocused, setFocused] = useState(false);
  const [unfinished, setUnfinished] = useState(null);

  function change({ target }) {
    setUnfinished(isWhole(target.value) ? null : target.value);
    onChange(isWhole(target.value) ? target.value : null);
  }

  function blur() {
    setFocused(false);
    setUnfinished(null);
    onBlur?.();
  }

  return (
    <Field
      label={label}
      hideLabel={hideLabel}
      hint={hint}
      error={error}
      noteId={noteId}
      flex={flex}
    >
      <InputBox
        focused={isFocused}
        invalid={Boolean(error)}
        disabled={disabled}
      >
        <input
          ref={ref}
          type="date"
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          value={unfinished ?? value ?? ''}
          min={min}
          max={max ?? '9999-12-31'}
          disabled={disabled}
          onChange={change}
          onFocus={() => setFocused(true)}
          onBlur={blur}
          style={browserInputStyle(theme, Boolean(value))}
        />

        {clearable && !!value && !disabled && (
          <IconButton
            icon="close-circle"
            label={t('Clear')}
            onPress={() => onChange(null)}
          />
        )}
      </InputBox>
    </Field>
  );
});
