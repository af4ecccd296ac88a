import { View } from 'react-native';

import { makeStyles } from '../../../hooks/ui';
import { Touchable } from '../controls/Touchable';
import { IconDisc } from '../display/IconDisc';
import { Titles } from '../display/Titles';
import { Field } from './Field';
import { formField } from './formField';

/** The whole row is the switch, so that it is easy to hit. */
export const SwitchField = formField(function SwitchField({
  label,
  hideLabel,
  hint,
  error,
  value,
  onChange,
  icon,
  tone,
  disabled,
}) {
  const styles = useStyles();
  const isOn = Boolean(value);

  return (
    <Field error={error}>
      <Touchable
        role="switch"
        aria-label={hideLabel ? label : undefined}
        aria-checked={isOn}
        disabled={disabled}
        onPress={() => onChange(!isOn)}
        style={styles.row}
      >
        {icon && <IconDisc icon={icon} tone={tone} square />}
        {!hideLabel && <Titles title={label} hint={hint} />}

        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      </Touchable>
    </Field>
  );
});

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch,
    borderRadius: radius.sm,
  },
  track: {
    width: 50,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.brand },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.round,
    backgroundColor: colors.paper,
  },
}));
