import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

/** An amount over its small print, or `inLine` with it. */
export function Figure({ value, hint, tone, variant, inLine }) {
  return (
    <View style={inLine ? styles.inLine : styles.stacked}>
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
  stacked: { maxWidth: 140, gap: 2 },
  inLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'baseline',
    columnGap: 6,
  },
});
