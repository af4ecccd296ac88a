import { View } from 'react-native';

import { makeStyles } from '../../../hooks/ui';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

/** Events or steps joined by a line. Items without an icon are numbered. */
export function Timeline({ items }) {
  const styles = useStyles();

  return (
    <View role="list">
      {items.map((item, index) => {
        const isLast = index === items.length - 1;

        return (
          <View key={item.id ?? index} role="listitem" style={styles.item}>
            <View style={styles.rail}>
              <IconDisc
                icon={item.icon}
                text={item.text ?? index + 1}
                tone={item.tone}
                size={32}
              />
              {!isLast && <View style={styles.line} />}
            </View>

            <View style={[styles.words, !isLast && styles.spaced]}>
              <Text variant="label">{item.title}</Text>
              {!!item.hint && <Text tone="muted">{item.hint}</Text>}
              {!!item.time && (
                <Text variant="caption" tone="muted">
                  {item.time}
                </Text>
              )}
              {item.content}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  item: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  line: {
    flex: 1,
    width: 2,
    marginVertical: 2,
    backgroundColor: colors.border,
  },
  words: { flex: 1, gap: 2, paddingTop: 6 },
  spaced: { paddingBottom: space.xl },
}));
