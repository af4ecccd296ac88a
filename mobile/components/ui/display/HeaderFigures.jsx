import { StyleSheet } from 'react-native';

import { useLayout } from '../../../hooks/ui';
import { Row, Stack } from '../layout/Stack';
import { Text } from './Text';

const LONGEST_LARGE_VALUE = 9;

/** `[{ label, value }]` for a Screen's header. A dash stands in while loading. */
export function HeaderFigures({ figures }) {
  const { isWide } = useLayout();

  const areMany = !isWide && figures.length > 2;
  const areLong =
    !isWide && figures.some(({ value }) => value?.length > LONGEST_LARGE_VALUE);

  return (
    <Row gap={areMany ? 'md' : 'xxl'} align="start">
      {figures.map(({ label, value }) => (
        <Stack key={label} gap="none" flex={areMany} style={styles.figure}>
          <Text variant={areLong ? 'heading' : 'title'}>{value ?? '–'}</Text>
          <Text variant={areMany ? 'caption' : 'body'} tone="muted">
            {label}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { flexShrink: 1 },
});
