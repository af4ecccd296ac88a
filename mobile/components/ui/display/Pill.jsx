import { View } from 'react-native';

import { makeStyles, useTheme } from '../../../hooks/ui';
import { Icon } from './Icon';
import { Text } from './Text';

export function Pill({ label, tone = 'brand', icon }) {
  const styles = useStyles();
  const { color, tint } = useTheme().tones[tone];

  return (
    <View style={styles.hug}>
      <View style={[styles.pill, { backgroundColor: tint }]}>
        {icon && <Icon name={icon} size={14} color={color} />}

        <Text variant="tag" color={color}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  hug: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.md,
  },
}));
