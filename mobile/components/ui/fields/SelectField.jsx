import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform } from 'react-native';

import { makeStyles, useTheme } from '../../../hooks/ui';
import { BoxedField, useBoxedInput } from './BoxedField';
import { formField } from './formField';
import { PickerButton } from './PickerButton';
import { useChoice } from './useChoice';

export const SelectField = formField(function SelectField(field) {
  const { box, rest } = useBoxedInput(field);
  const styles = useStyles();
  const { colors } = useTheme();
  const [isActive, setActive] = useState(false);
  const { rows, chosen, prompt, choose } = useChoice(rest);

  // On iOS the picker is a wheel, which unfolds under the field.
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker
      accessibilityLabel={box.label}
      aria-invalid={Boolean(box.error)}
      enabled={!box.disabled}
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
    <BoxedField
      {...box}
      focused={isActive}
      below={isWheel && isActive && picker}
    >
      {isWheel ? (
        <PickerButton
          label={box.label}
          text={chosen?.label}
          placeholder={prompt}
          isOpen={isActive}
          disabled={box.disabled}
          onPress={() => setActive(!isActive)}
        />
      ) : (
        picker
      )}
    </BoxedField>
  );
});

const useStyles = makeStyles(({ colors, type }) => ({
  picker: { flex: 1, color: colors.text },
  empty: { color: colors.muted },
  wheelItem: { color: colors.text, fontSize: type.heading.fontSize },
}));
