import { use } from 'react';
import { ActivityIndicator } from 'react-native';

import { makeStyles, useTheme } from '../../../hooks/ui';
import { OnHeaderContext } from '../contexts';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

const CLEAR = 'transparent';

function paintOf(variant, colors, isOnHeader) {
  const onHeader = {
    ink: colors.onHeader,
    fill: colors.onHeaderWash,
    line: colors.onHeaderLine,
  };

  if (isOnHeader) {
    if (variant === 'filled')
      return { ink: colors.headerBrand, fill: colors.onHeader };

    return variant === 'quiet' ? { ink: colors.onHeader } : onHeader;
  }

  return {
    filled: { ink: colors.onBrand, fill: colors.brand },
    outline: { ink: colors.brand, line: colors.brand },
    tinted: { ink: colors.brand, fill: colors.brandTint },
    quiet: { ink: colors.brand },
    danger: { ink: colors.onBrand, fill: colors.error },
    dangerOutline: { ink: colors.error, line: colors.error },
    dangerQuiet: { ink: colors.error },
    onHeader,
  }[variant];
}

export function Button({
  label,
  variant = 'filled',
  size = 'regular',
  icon,
  loading,
  disabled,
  flex,
  style,
  ...rest
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { ink, fill, line } = paintOf(variant, colors, use(OnHeaderContext));

  return (
    <Touchable
      feedback="shrink"
      aria-busy={loading}
      disabled={disabled || loading}
      {...rest}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: fill ?? CLEAR, borderColor: line ?? CLEAR },
        !fill && !line && styles.snug,
        flex && [styles.flex, styles.snug],
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={ink} />}
      {icon && !loading && (
        <Icon name={icon} size={size === 'small' ? 18 : 20} color={ink} />
      )}

      <Text
        variant={size === 'small' ? 'label' : 'strong'}
        color={ink}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ space, radius, size }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingVertical: space.xs,
    borderRadius: radius.md,
    borderWidth: 1.5,
  },
  small: { minHeight: size.touch, paddingHorizontal: 14, borderRadius: 14 },
  regular: {
    minHeight: size.control,
    minWidth: 104,
    paddingHorizontal: space.xl,
  },
  large: { minHeight: 56, paddingHorizontal: space.xxl },
  snug: { minWidth: size.touch, paddingHorizontal: space.sm },
  flex: { flex: 1 },
}));
