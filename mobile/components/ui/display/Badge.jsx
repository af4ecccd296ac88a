import { View } from 'react-native';

import { makeStyles, useTheme } from '../../../hooks/ui';
import { Text } from './Text';

const MOST_SHOWN = 99;

export function Badge({ count, tone = 'error', label, style }) {
  const styles = useStyles();
  const { colors, tones } = useTheme();

  if (!count) return null;

  const meaning = label && {
    accessible: true,
    role: 'img',
    'aria-label': label,
  };

  return (
    <View
      {...meaning}
      style={[styles.badge, { backgroundColor: tones[tone].color }, style]}
    >
      <Text variant="tag" color={colors.onBrand} maxFontSizeMultiplier={1.2}>
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  badge: {
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
