import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { makeStyles, useTheme } from '../../../hooks/ui';
import { Icon } from '../display/Icon';
import { Field, InputBox } from './Field';
import { formField } from './formField';
import { PickerButton } from './PickerButton';

// Browsers give every value back as text, so options are matched by their text.
const keyOf = (value) => String(value ?? '');

export const SelectField = formField(function SelectField({
  label,
  hideLabel,
  hint,
  error,
  flex,
  value,
  onChange,
  options,
  placeholder,
  icon,
  disabled,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [isActive, setActive] = useState(false);

  // On iOS the picker is a wheel, which unfolds under the field.
  const isWheel = Platform.OS === 'ios';
  const optionFor = (key) =>
    options.find((option) => keyOf(option.value) === key);
  const chosen = optionFor(keyOf(value));
  const prompt = placeholder ?? t('Choose one');

  function choose(key) {
    const option = optionFor(key);

    if (option) onChange(option.value);
  }

  const picker = (
    <Picker
      {...Platform.select({
        web: { 'aria-label': label },
        default: { accessibilityLabel: label },
      })}
      aria-invalid={Boolean(error)}
      enabled={!disabled}
      selectedValue={keyOf(chosen?.value)}
      onValueChange={choose}
      onFocus={() => setActive(true)}
      onBlur={() => setActive(false)}
      dropdownIconColor={colors.muted}
      itemStyle={styles.wheelItem}
      style={
        isWheel
          ? undefined
          : [
              styles.picker,
              !chosen && styles.empty,
              disabled && styles.disabled,
            ]
      }
    >
      {!chosen && <Picker.Item label={prompt} value="" />}

      {options.map((option) => (
        <Picker.Item
          key={keyOf(option.value)}
          label={option.label}
          value={keyOf(option.value)}
        />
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

        {Platform.OS === 'web' && (
          <Icon name="chevron-down" tone="muted" style={styles.arrow} />
        )}
      </InputBox>

      {isWheel && isActive && picker}
    </Field>
  );
});

const useStyles = makeStyles(({ colors, space, radius, size, type }) => ({
  picker: {
    flex: 1,
    color: colors.text,
    ...Platform.select({
      web: {
        appearance: 'none',
        width: '100%',
        minWidth: 0,
        height: size.control - 2,
        paddingLeft: space.md,
        paddingRight: 36,
        borderWidth: 0,
        borderRadius: radius.sm,
        outlineStyle: 'none',
        backgroundColor: colors.card,
        fontFamily: 'System',
        fontSize: type.lead.fontSize,
        textOverflow: 'ellipsis',
        cursor: 'pointer',
      },
    }),
  },
  empty: { color: colors.muted },
  disabled: { backgroundColor: 'transparent' },
  wheelItem: { color: colors.text, fontSize: type.heading.fontSize },
  arrow: { position: 'absolute', right: space.md, pointerEvents: 'none' },
}));
