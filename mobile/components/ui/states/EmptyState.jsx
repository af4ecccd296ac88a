import { StyleSheet } from 'react-native';

import { space } from '../../../styles';
import { Button } from '../controls/Button';
import { IconDisc } from '../display/IconDisc';
import { Text } from '../display/Text';
import { Stack } from '../layout/Stack';

export function EmptyState({
  icon = 'tray',
  tone,
  title,
  message,
  action,
  compact,
  children,
  ...rest
}) {
  return (
    <Stack
      {...rest}
      align="center"
      gap={compact ? 'md' : 'lg'}
      style={[styles.state, !compact && styles.roomy]}
    >
      <IconDisc icon={icon} tone={tone} size={compact ? 56 : 96} />

      <Stack gap="xs" style={styles.words}>
        {!!title && (
          <Text
            variant={compact ? 'strong' : 'heading'}
            level={compact ? undefined : 2}
            align="center"
          >
            {title}
          </Text>
        )}
        {!!message && (
          <Text tone="muted" align="center">
            {message}
          </Text>
        )}
      </Stack>

      {action && (
        <Button
          variant={compact ? 'tinted' : 'filled'}
          size={compact ? 'small' : 'regular'}
          {...action}
        />
      )}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { padding: space.lg },
  roomy: { paddingVertical: 48 },
  words: { width: '100%', maxWidth: 360 },
});
