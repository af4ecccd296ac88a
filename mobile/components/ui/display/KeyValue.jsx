import { isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../layout/Stack';
import { Text } from './Text';

export function KeyValue({ label, value, hint, tone, strong }) {
  return (
    <Row align="start" gap="lg">
      <View style={styles.label}>
        <Text
          variant={strong ? 'strong' : 'body'}
          tone={strong ? undefined : 'muted'}
        >
          {label}
        </Text>

        {!!hint && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )}
      </View>

      <View style={styles.value}>
        {isValidElement(value) ? (
          value
        ) : (
          <Text
            variant={strong ? 'heading' : 'label'}
            tone={tone}
            align="right"
          >
            {value}
          </Text>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  value: { maxWidth: '62%' },
});
