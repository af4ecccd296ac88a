import { fromLocalDay, toLocalNoon } from '@curbloop/domain/dates';
import { createFormat } from '@curbloop/domain/format';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useDisclosure, useTheme } from '../../../hooks/ui';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { Sheet } from '../overlays/Sheet';
import { Field, InputBox } from './Field';
import { formField } from './formField';
import { PickerButton } from './PickerButton';

/** Today, or the allowed date that is nearest to it. */
function nearestAllowed(min, max) {
  const today = fromLocalDay(new Date());

  if (min && today < min) return min;

  return max && today > max ? max : today;
}

function Calendar({ label, value, min, max, onChange, onClose }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const shown = value || nearestAllowed(min, max);

  const dates = {
    value: toLocalNoon(shown),
    minimumDate: min ? toLocalNoon(min) : undefined,
    maximumDate: max ? toLocalNoon(max) : undefined,
  };

  function finish(date) {
    onClose();
    onChange(date);
  }

  // Android's picker is a dialog of its own.
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...dates}
        onValueChange={(_, day) => finish(fromLocalDay(day))}
        onDismiss={onClose}
      />
    );
  }

  return (
    <Sheet
      title={label}
      size="small"
      onClose={onClose}
      footer={
        <Button
          label={t('Done', { context: 'button' })}
          onPress={() => finish(shown)}
        />
      }
    >
      <DateTimePicker
        {...dates}
        display="inline"
        accentColor={colors.brand}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_, day) => onChange(fromLocalDay(day))}
      />
    </Sheet>
  );
}

export const DateField = formField(function DateField({
  label,
  hideLabel,
  hint,
  error,
  flex,
  value,
  onChange,
  min,
  max,
  clearable,
  disabled,
}) {
  const { t, i18n } = useTranslation();
  const calendar = useDisclosure();

  return (
    <Field
      label={label}
      hideLabel={hideLabel}
      hint={hint}
      error={error}
      flex={flex}
    >
      <InputBox
        icon="calendar-outline"
        focused={calendar.visible}
        invalid={Boolean(error)}
        disabled={disabled}
      >
        <PickerButton
          label={label}
          text={value ? createFormat(i18n.language).date(value, 'full') : null}
          placeholder={t('Choose a date')}
          isOpen={calendar.visible}
          disabled={disabled}
          onPress={calendar.open}
        />

        {clearable && !!value && !disabled && (
          <IconButton
            icon="close-circle"
            label={t('Clear')}
            onPress={() => onChange(null)}
          />
        )}
      </InputBox>

      {calendar.visible && (
        <Calendar
          label={label}
          value={value}
          min={min}
          max={max}
          onChange={onChange}
          onClose={calendar.close}
        />
      )}
    </Field>
  );
});
