import { use } from 'react';
import { TextInput } from 'react-native';

import { makeStyles, useTheme } from '../../../hooks/ui';
import { SubmitContext } from '../contexts';
import { Text } from '../display/Text';
import { BoxedField, useBoxedInput } from './BoxedField';
import { formField } from './formField';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

const KINDS = {
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  name: { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'name' },
  street: {
    autoCapitalize: 'words',
    autoCorrect: false,
    autoComplete: 'address-line1',
  },
  zip: { inputMode: 'numeric', autoComplete: 'postal-code' },
  code: {
    autoCapitalize: 'characters',
    autoCorrect: false,
    autoComplete: 'off',
  },
  otp: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  url: { ...VERBATIM, inputMode: 'url', autoComplete: 'url' },
};

export const TextField = formField(function TextField({
  value,
  onChange,
  kind,
  prefix,
  suffix,
  trailing,
  multiline,
  round,
  style,
  ...field
}) {
  const { box, input, rest } = useBoxedInput(field);
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const submit = use(SubmitContext);

  return (
    <BoxedField {...box} round={round}>
      {!!prefix && (
        <Text variant="lead" tone="muted" style={styles.prefix}>
          {prefix}
        </Text>
      )}

      <TextInput
        {...input}
        value={value ?? ''}
        onChangeText={onChange}
        onSubmitEditing={multiline ? undefined : submit}
        readOnly={box.disabled}
        multiline={multiline}
        // It grows instead, and only then does iOS keep it above the keyboard.
        scrollEnabled={multiline ? false : undefined}
        accessibilityHint={box.error || box.hint || undefined}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.muted}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        {...KINDS[kind]}
        {...rest}
        style={[styles.input, multiline && styles.multiline, style]}
      />

      {!!suffix && (
        <Text tone="muted" style={styles.suffix}>
          {suffix}
        </Text>
      )}
      {trailing}
    </BoxedField>
  );
});

const useStyles = makeStyles(({ colors, space, radius, size, type }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    paddingHorizontal: space.md,
    borderRadius: radius.sm,
    fontSize: type.lead.fontSize,
    color: colors.text,
    textOverflow: 'ellipsis',
    // The box around the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 104,
    paddingVertical: space.md,
    lineHeight: type.lead.lineHeight,
    verticalAlign: 'top',
  },
  prefix: { marginLeft: space.md, marginRight: -space.sm },
  suffix: { marginRight: space.md },
}));
