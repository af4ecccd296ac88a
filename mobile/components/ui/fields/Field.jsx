import { View } from 'react-native';

import { makeStyles } from '../../../hooks/ui';
import { OnHeaderContext } from '../contexts';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

/** A label over an input, with its error or hint under it. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  noteId,
  flex,
  children,
}) {
  const styles = useStyles();

  return (
    <View style={[styles.field, flex && { flex: Number(flex) }]}>
      {!!label && !hideLabel && <Text variant="label">{label}</Text>}

      {children}

      {!!error && (
        <View style={styles.error}>
          <Icon name="alert-circle" size={16} tone="error" />
          <Text id={noteId} role="alert" variant="caption" tone="error" flex>
            {error}
          </Text>
        </View>
      )}

      {!error && !!hint && (
        <Text id={noteId} variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** The outlined box that typed and picked values sit in. */
export function InputBox({
  icon,
  focused,
  invalid,
  disabled,
  round,
  children,
}) {
  const styles = useStyles();

  return (
    <OnHeaderContext value={false}>
      <View
        style={[
          styles.box,
          round && styles.round,
          focused && styles.focused,
          invalid && styles.invalid,
          invalid && focused && styles.invalidFocused,
          disabled && styles.disabled,
        ]}
      >
        {icon && (
          <Icon
            name={icon}
            tone={focused ? 'brand' : 'muted'}
            style={styles.icon}
          />
        )}
        {children}
      </View>
    </OnHeaderContext>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.control,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  round: { borderRadius: radius.md },
  focused: {
    borderColor: colors.brand,
    boxShadow: `0 0 0 1.5px ${colors.brand}`,
  },
  invalid: { borderColor: colors.error },
  invalidFocused: { boxShadow: `0 0 0 1.5px ${colors.error}` },
  disabled: { borderColor: colors.border, backgroundColor: colors.fill },
  icon: {
    alignSelf: 'flex-start',
    marginTop: 13,
    marginLeft: space.md,
    marginRight: -space.xs,
  },
}));
