import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

/** The amount at the end of a row, over its small print. */
export function Figure({ value, hint, tone, variant }) {
  if (value == null && !hint) return null;

  return (
    <View style={styles.figure}>
      {value != null && (
        <Text variant={variant} tone={tone} align="right">
          {value}
        </Text>
      )}

      {!!hint && (
        <Text variant="caption" tone="muted" align="right">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { maxWidth: '40%', gap: 2 },
});
