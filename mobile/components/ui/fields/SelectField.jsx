import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform } from 'react-native';

import { makeStyles, useTheme } from '../../../hooks/ui';
import { Field, InputBox } from './Field';
import { formField } from './formField';
import { PickerButton } from './PickerButton';
import { useChoice } from './useChoice';

export const SelectField = formField(function SelectField({
  label,
  hideLabel,
  hint,
  error,
  flex,
  icon,
  disabled,
  ...choice
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isActive, setActive] = useState(false);
  const { rows, chosen, prompt, choose } = useChoice(choice);

  // On iOS the picker is a wheel, which unfolds under the field.
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker
      accessibilityLabel={label}
      aria-invalid={Boolean(error)}
      enabled={!disabled}
      selectedValue={chosen?.key ?? ''}
      onValueChange={choose}
      onFocus={() => setActive(true)}
      onBlur={() => setActive(false)}
      dropdownIconColor={colors.muted}
      itemStyle={styles.wheelItem}
      style={isWheel ? undefined : [styles.picker, !chosen && styles.empty]}
    >
      {rows.map((row) => (
        <Picker.Item key={row.key} label={row.label} value={row.key} />
      ))}
    </Picker>
  );

  return (
    <Field
      label={label}
      hideLabel={hideLabel}
      hint={hint}
      error={error}
      flex={flex}
    >
      <InputBox
        icon={icon}
        focused={isActive}
        invalid={Boolean(error)}
        disabled={disabled}
      >
        {isWheel ? (
          <PickerButton
            label={label}
            text={chosen?.label}
            placeholder={prompt}
            isOpen={isActive}
            disabled={disabled}
            onPress={() => setActive(!isActive)}
          />
        ) : (
          picker
        )}
      </InputBox>

      {isWheel && isActive && picker}
    </Field>
  );
});

const useStyles = makeStyles(({ colors, type }) => ({
  picker: { flex: 1, color: colors.text },
  empty: { color: colors.muted },
  wheelItem: { color: colors.text, fontSize: type.heading.fontSize },
}));
