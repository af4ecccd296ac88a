import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useLayout } from '../../../hooks/ui';
import { Text } from '../display/Text';

const LONGEST_LARGE_TITLE = 28;

/**
 * A screen's name. Long words are cut to keep the header low, and a tap unfolds
 * them. A screen reader gets them whole, so to it this is no control.
 */
export function Heading({ eyebrow, title, subtitle, centered, level, style }) {
  const { isWide, isNarrow } = useLayout();
  const [isUnfolded, setUnfolded] = useState(false);

  const isLong = !isWide && title?.length > LONGEST_LARGE_TITLE;

  const within = (lines) => ({
    align: centered ? 'center' : undefined,
    numberOfLines: isUnfolded ? undefined : lines,
  });

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => setUnfolded(!isUnfolded)}
      style={[styles.heading, style]}
    >
      {!!eyebrow && (
        <Text tone="muted" {...within(1)}>
          {eyebrow}
        </Text>
      )}
      {!!title && (
        <Text
          variant={isLong || isNarrow ? 'heading' : 'title'}
          level={level}
          {...within(2)}
        >
          {title}
        </Text>
      )}
      {!!subtitle && (
        <Text tone="muted" {...within(2)}>
          {subtitle}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  heading: { cursor: 'auto' },
});
