import { use } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../../../hooks/ui';
import { OnHeaderContext } from '../contexts';
import { Badge } from '../display/Badge';
import { Icon } from '../display/Icon';
import { Touchable } from './Touchable';

function paintOf(variant, tone, { colors, tones }, isOnHeader) {
  if (isOnHeader) {
    if (variant === 'filled')
      return { ink: colors.headerBrand, fill: colors.onHeader };
    if (variant === 'plain') return { ink: colors.onHeader };

    return { ink: colors.onHeader, fill: colors.onHeaderFill };
  }

  const { color, tint } = tones[tone ?? 'brand'];

  if (variant === 'filled') return { ink: colors.onBrand, fill: color };
  if (variant === 'tinted') return { ink: color, fill: tint };

  return { ink: tone ? color : colors.muted };
}

export function IconButton({
  icon,
  label,
  variant,
  tone,
  square,
  size = 44,
  iconSize = Math.round(size / 2),
  badge,
  loading,
  disabled,
  style,
  ...rest
}) {
  const theme = useTheme();
  const { ink, fill } = paintOf(variant, tone, theme, use(OnHeaderContext));

  return (
    <Touchable
      feedback={fill ? 'shrink' : 'dim'}
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      {...rest}
      style={[
        styles.button,
        {
          width: size,
          height: size,
          borderRadius: square ? theme.radius.sm : size / 2,
          backgroundColor: fill,
        },
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        <Icon name={icon} size={iconSize} color={ink} />
      )}

      <Badge count={badge} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: -3, right: -3 },
});
