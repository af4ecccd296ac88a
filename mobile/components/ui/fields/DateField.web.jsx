import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../../../hooks/ui';
import { IconButton } from '../controls/IconButton';
import { Field, InputBox } from './Field';
import { formField } from './formField';

// While a year is being typed, the browser reports it as 0002, 0020 and 0202.
const isWhole = (date) => date >= '1000';

const inputStyle = ({ colors, isDark, space, size, type }, hasValue) => ({
  flex: 1,
  minWidth: 0,
  height: size.control - 2,
  padding: `0 ${space.md}px`,
  border: 0,
  outline: 0,
  background: 'none',
  color: hasValue ? colors.text : colors.muted,
  colorScheme: isDark ? 'dark' : 'light',
  font: `${type.lead.fontSize}px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
});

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
          style={inputStyle(theme, Boolean(value))}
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
