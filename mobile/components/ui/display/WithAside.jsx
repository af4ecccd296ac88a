import { StyleSheet, View } from 'react-native';

import { size, space } from '../../../styles';
import { useMeasuredWidth } from '../layout/useMeasuredWidth';
import { Figure } from './Figure';

/**
 * Words with a figure or an aside at their end. It drops under them where it
 * would leave them less than the width they `claim`, unless it is a mere icon.
 */
export function WithAside({ claim, figure, aside, children }) {
  const [lineWidth, onLineLayout] = useMeasuredWidth(Infinity);
  const [endWidth, onEndLayout] = useMeasuredWidth(0);

  const isIcon = !figure && endWidth <= size.touch;
  const isBelow = !isIcon && claim + space.md + endWidth > lineWidth;

  return (
    <View onLayout={onLineLayout} style={isBelow ? styles.stack : styles.line}>
      <View style={[styles.words, !isBelow && styles.filling]}>{children}</View>

      <View
        // A figure is wider below, which must not be what keeps it there.
        onLayout={(event) => !(isBelow && figure) && onEndLayout(event)}
        style={[styles.end, isBelow && styles.below]}
      >
        {figure && <Figure {...figure} inLine={isBelow} />}
        {aside}
      </View>
    </View>
  );
}

const row = { flexDirection: 'row', alignItems: 'center', gap: space.md };

const styles = StyleSheet.create({
  line: { ...row, flex: 1 },
  stack: { flex: 1, gap: 6 },
  words: { gap: 2 },
  filling: { flex: 1 },
  end: { ...row, maxWidth: '100%' },
  below: { alignSelf: 'flex-start' },
});
