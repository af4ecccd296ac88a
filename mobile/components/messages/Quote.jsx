import { View } from 'react-native';

import { makeStyles } from '../../hooks/ui';
import { Text, Touchable } from '../ui';
import { useWords } from './useWords';

export function Quote({ message, title, onPress, style }) {
  const styles = useStyles();
  const words = useWords();
  const Frame = onPress ? Touchable : View;

  return (
    <Frame onPress={onPress} style={[styles.quote, style]}>
      <Text variant="tag" tone="brand" numberOfLines={1}>
        {title ?? words.senderOf(message)}
      </Text>
      <Text tone="muted" numberOfLines={1}>
        {words.summaryOf(message)}
      </Text>
    </Frame>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  quote: {
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.xs,
    borderLeftWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.fill,
  },
}));
