import { fromLocalDay, toLocalNoon } from '@curbloop/domain/dates';
import { createFormat } from '@curbloop/domain/format';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useDisclosure, useTheme } from '../../../hooks/ui';
import { Button } from '../controls/Button';
import { ClearButton } from '../controls/ClearButton';
import { Sheet } from '../overlays/Sheet';
import { BoxedField, useBoxedInput } from './BoxedField';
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
  value,
  onChange,
  min,
  max,
  clearable,
  ...field
}) {
  const { box } = useBoxedInput(field);
  const { t, i18n } = useTranslation();
  const calendar = useDisclosure();

  const shown = value || nearestAllowed(min, max);
  const choice = { shown, min, max, onChange };

  // Android's dialog, drawn as a component, loses the tapped day at each render.
  const open = () =>
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open(pickerProps(choice))
      : calendar.open();

  const sheet = calendar.visible && (
    <CalendarSheet {...choice} label={box.label} onClose={calendar.close} />
  );

  return (
    <BoxedField
      {...box}
      icon="calendar-outline"
      focused={calendar.visible}
      below={sheet}
    >
      <PickerButton
        label={box.label}
        text={value ? createFormat(i18n.language).date(value, 'full') : null}
        placeholder={t('Choose a date')}
        isOpen={calendar.visible}
        disabled={box.disabled}
        onPress={open}
      />

      {clearable && !!value && !box.disabled && (
        <ClearButton onPress={() => onChange(null)} />
      )}
    </BoxedField>
  );
});
