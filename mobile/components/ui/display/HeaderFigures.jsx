import { StyleSheet } from 'react-native';

import { useLayout } from '../../../hooks/ui';
import { Row, Stack } from '../layout/Stack';
import { Text } from './Text';

/** `[{ label, value }]` for a Screen's header. A dash stands in while loading. */
export function HeaderFigures({ figures }) {
  const isTight = !useLayout().isWide && figures.length > 2;

  return (
    <Row gap={isTight ? 'md' : 'xxxl'} align="start">
      {figures.map(({ label, value }) => (
        <Stack key={label} gap="none" flex={isTight} style={styles.figure}>
          <Text variant="title">{value ?? '–'}</Text>
          <Text variant={isTight ? 'caption' : 'body'} tone="muted">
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
