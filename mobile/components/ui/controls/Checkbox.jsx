import { View } from 'react-native';

import { makeStyles, useTheme } from '../../../hooks/ui';
import { Icon } from '../display/Icon';
import { Touchable } from './Touchable';

/** The box or radio circle alone, for a control that is larger than it. */
export function Tick({ checked, round, invalid }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.box,
        round && styles.round,
        invalid && styles.invalid,
        checked && styles.checked,
      ]}
    >
      {checked && round && <View style={styles.dot} />}
      {checked && !round && (
        <Icon name="check-bold" size={16} color={colors.onBrand} />
      )}
    </View>
  );
}

export function Checkbox({ label, value, onChange, disabled }) {
  const styles = useStyles();
  const checked = Boolean(value);

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.target}
    >
      <Tick checked={checked} />
    </Touchable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' };

const useStyles = makeStyles(({ colors, radius, size }) => ({
  target: {
    ...centred,
    width: size.touch,
    height: size.touch,
    borderRadius: radius.sm,
    outlineOffset: -2,
  },
  box: {
    ...centred,
    width: 22,
    height: 22,
    borderRadius: radius.xs,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  round: { borderRadius: radius.round },
  invalid: { borderColor: colors.error },
  checked: { borderColor: colors.brand, backgroundColor: colors.brand },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radius.round,
    backgroundColor: colors.onBrand,
  },
}));
