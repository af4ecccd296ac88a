import { View } from 'react-native';

import { makeStyles, useTheme } from '../../../hooks/ui';
import { Badge } from '../display/Badge';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

export function Segmented({ label, options, value, onChange, dense }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        const ink = isChosen ? colors.onBrand : colors.muted;

        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              dense && styles.dense,
              isChosen && styles.chosen,
            ]}
          >
            {option.icon && <Icon name={option.icon} size={18} color={ink} />}
            <Text variant={dense ? 'tag' : 'label'} color={ink} align="center">
              {option.label}
            </Text>
            <Badge count={option.badge} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: size.touch,
    paddingHorizontal: space.sm,
    borderRadius: radius.md - 3,
  },
  dense: { paddingHorizontal: 2 },
  chosen: { backgroundColor: colors.brand },
}));
