import { StyleSheet, View } from 'react-native';

import { type } from '../../../styles';
import { Text } from './Text';
import { WithAside } from './WithAside';

const HINT = { fontSize: 13, lineHeight: 18 };
const LETTER_WIDTH_IN_EMS = 0.54;

// The most that words ask for, when shown whole and when cut to some lines.
const WIDEST_CLAIM = { whole: 180, cut: 112 };

/** About the width at which text fits some lines without breaking a word. */
function widthFor(text, { fontSize }, lines) {
  if (typeof text !== 'string') return 0;

  const words = text.split(/[\s-]/).map((word) => word.length);
  const letters = Math.max(text.length / lines, ...words);

  return letters * fontSize * LETTER_WIDTH_IN_EMS;
}

/** A title over its hint, taking the free width of a row. */
export function Titles({
  title,
  hint,
  variant = 'strong',
  tone,
  level,
  lines,
  figure,
  aside,
  children,
}) {
  const words = (
    <>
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
    </>
  );

  const hasFigure = figure?.value != null || Boolean(figure?.hint);

  if (!hasFigure && !aside) return <View style={styles.alone}>{words}</View>;

  const claim = Math.min(
    Math.max(widthFor(title, type[variant], 2), widthFor(hint, HINT, 3)),
    lines ? WIDEST_CLAIM.cut : WIDEST_CLAIM.whole,
  );

  return (
    <WithAside claim={claim} figure={hasFigure && figure} aside={aside}>
      {words}
    </WithAside>
  );
}

const styles = StyleSheet.create({
  hint: HINT,
  alone: { flex: 1, gap: 2 },
});
