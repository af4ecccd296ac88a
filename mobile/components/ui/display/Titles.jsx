import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

/** A title over its hint, taking the free width of a row. */
export function Titles({
  title,
  hint,
  variant = 'strong',
  tone,
  level,
  lines,
  children,
}) {
  return (
    <View style={styles.titles}>
      {!!title && (
        <Text variant={variant} tone={tone} level={level} numberOfLines={lines}>
          {title}
        </Text>
      )}

      {!!hint && (
        <Text tone="muted" numberOfLines={lines} style={styles.hint}>
          {hint}
        </Text>
      )}

      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, gap: 2 },
  hint: { fontSize: 13, lineHeight: 18 },
});
