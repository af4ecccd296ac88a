import { ScrollView, View } from 'react-native';

import { makeStyles, useTheme } from '../../../hooks/ui';
import { Badge } from '../display/Badge';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';
import { useChosenInView } from './useChosenInView';

function Segment({ option, isChosen, dense, ...touchable }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const ink = isChosen ? colors.onBrand : colors.muted;

  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      {...touchable}
      style={[styles.segment, dense && styles.dense, isChosen && styles.chosen]}
    >
      {option.icon && <Icon name={option.icon} size={18} color={ink} />}
      <Text variant={dense ? 'tag' : 'label'} color={ink}>
        {option.label}
      </Text>
      <Badge count={option.badge} />
    </Touchable>
  );
}

/** Labels stay whole: a track that can't hold them all scrolls sideways. */
export function Segmented({ label, options, value, onChange, dense }) {
  const styles = useStyles();
  const { scrollerRef, rowRef, chosenRef } = useChosenInView(value);

  return (
    <View style={styles.track}>
      <ScrollView
        ref={scrollerRef}
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.filling}
      >
        <View
          ref={rowRef}
          role="radiogroup"
          aria-label={label}
          style={styles.segments}
        >
          {options.map((option) => (
            <Segment
              key={String(option.value)}
              ref={option.value === value ? chosenRef : undefined}
              option={option}
              isChosen={option.value === value}
              dense={dense}
              onPress={() => onChange(option.value)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  track: {
    maxWidth: '100%',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  filling: { flexGrow: 1 },
  segments: { flexGrow: 1, flexDirection: 'row', padding: 2 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: size.touch,
    paddingHorizontal: space.sm,
    borderRadius: radius.md - 3,
    outlineOffset: -1,
  },
  dense: { paddingHorizontal: 5 },
  chosen: { backgroundColor: colors.brand },
}));
