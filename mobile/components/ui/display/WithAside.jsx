import { useState } from 'react';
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
  const [measuredText, setMeasuredText] = useState('');

  // A new figure, as in a recycled row, is first measured beside the words.
  const text = figure ? `${figure.value} ${figure.hint}` : '';
  const isIcon = !figure && endWidth <= size.touch;
  const isBelow =
    text === measuredText && !isIcon && claim + space.md + endWidth > lineWidth;

  function measureEnd(event) {
    // A figure is wider below, which must not be what keeps it there.
    if (isBelow && figure) return;

    onEndLayout(event);
    setMeasuredText(text);
  }

  return (
    <View onLayout={onLineLayout} style={isBelow ? styles.stack : styles.line}>
      <View style={[styles.words, !isBelow && styles.filling]}>{children}</View>

      <View
        key={text}
        onLayout={measureEnd}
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
