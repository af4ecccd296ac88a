import { Platform, Pressable } from 'react-native';

import { makeStyles, useReducedMotion } from '../../../hooks/ui';

// In a browser, Pressable answers to Space only when it is a button.
const ALSO_TAKE_SPACE = ['checkbox', 'radio', 'switch', 'tab'];

export function Touchable({
  role = 'button',
  feedback = 'dim',
  disabled,
  faded = disabled,
  onPress,
  style,
  ...rest
}) {
  const styles = useStyles();
  const isStill = useReducedMotion();
  const whenPressed =
    feedback === 'shrink' && isStill ? styles.dim : styles[feedback];

  function pressOnSpace(event) {
    if (event.key !== ' ' || disabled) return;

    event.preventDefault();
    if (!event.repeat) onPress?.();
  }

  const keys = Platform.OS === 'web' &&
    ALSO_TAKE_SPACE.includes(role) && { onKeyDown: pressOnSpace };

  return (
    <Pressable
      role={role}
      disabled={Boolean(disabled)}
      onPress={() => onPress?.()}
      {...keys}
      {...rest}
      style={({ pressed, hovered }) => [
        styles.base,
        style,
        hovered && (feedback === 'fill' ? styles.wash : styles.hovered),
        pressed && whenPressed,
        faded && !rest['aria-busy'] && styles.faded,
      ]}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  base: Platform.select({
    web: {
      outlineOffset: 2,
      transitionProperty: 'opacity, transform',
      transitionDuration: '100ms',
    },
    default: {},
  }),
  hovered: { filter: 'brightness(0.97)' },
  wash: { backgroundColor: `${colors.brand}0D` },
  dim: { opacity: 0.7 },
  shrink: { opacity: 0.9, transform: [{ scale: 0.96 }] },
  fill: { backgroundColor: colors.brandTint },
  faded: { opacity: 0.45 },
}));
