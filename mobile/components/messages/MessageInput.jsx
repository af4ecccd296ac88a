import { TextInput } from 'react-native';

import { makeStyles, useTheme } from '../../hooks/ui';
import { useGrowingInput } from './useGrowingInput';

export function MessageInput({
  ref,
  label,
  value,
  onChange,
  onSend,
  isMarked,
}) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();

  return (
    <TextInput
      ref={ref}
      multiline
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.muted}
      value={value}
      onChangeText={onChange}
      maxFontSizeMultiplier={2}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...useGrowingInput(ref, value, onSend)}
      style={[styles.input, isMarked && styles.marked]}
    />
  );
}

const useStyles = makeStyles(({ colors, radius, size, type }) => ({
  input: {
    ...type.lead,
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    maxHeight: 132,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    outlineColor: colors.brand,
    color: colors.text,
    backgroundColor: colors.page,
  },
  marked: {
    borderColor: colors.warning,
    outlineColor: colors.warning,
    backgroundColor: colors.warningTint,
  },
}));
