import { StyleSheet, View } from 'react-native';

import { space } from '../../../styles';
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

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: space.xs },
});
