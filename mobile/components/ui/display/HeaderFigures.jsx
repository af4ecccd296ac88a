import { StyleSheet } from 'react-native';

import { Row, Stack } from '../layout/Stack';
import { Text } from './Text';

/** `[{ label, value }]` for a Screen's header. A dash stands in while loading. */
export function HeaderFigures({ figures }) {
  return (
    <Row gap="xxxl" align="start">
      {figures.map(({ label, value }) => (
        <Stack key={label} gap="none" style={styles.figure}>
          <Text variant="title">{value ?? '–'}</Text>
          <Text tone="muted">{label}</Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { flexShrink: 1 },
});
