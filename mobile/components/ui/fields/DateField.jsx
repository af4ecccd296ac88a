import { fromLocalDay, toLocalNoon } from '@curbloop/domain/dates';
import { createFormat } from '@curbloop/domain/format';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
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

const pickerProps = ({ shown, min, max, onChange }) => ({
  value: toLocalNoon(shown),
  minimumDate: min ? toLocalNoon(min) : undefined,
  maximumDate: max ? toLocalNoon(max) : undefined,
  onValueChange: (_, day) => onChange(fromLocalDay(day)),
});

function CalendarSheet({ label, onClose, ...choice }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();

  function finish() {
    onClose();
    choice.onChange(choice.shown);
  }

  return (
    <Sheet
      title={label}
      size="small"
      onClose={onClose}
      footer={
        <Button label={t('Done', { context: 'button' })} onPress={finish} />
      }
    >
      <DateTimePicker
        {...pickerProps(choice)}
        display="inline"
        accentColor={colors.brand}
        themeVariant={isDark ? 'dark' : 'light'}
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

  const shown = value || nearestAllowed(min, max);
  const choice = { shown, min, max, onChange };

  // Android's dialog, drawn as a component, loses the tapped day at each render.
  const open = () =>
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open(pickerProps(choice))
      : calendar.open();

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
          onPress={open}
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
        <CalendarSheet {...choice} label={label} onClose={calendar.close} />
      )}
    </Field>
  );
});
