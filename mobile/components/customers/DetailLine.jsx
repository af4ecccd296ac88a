import { Icon, Row, Stack, Text } from '../ui';

/** One fact on a card. It is left out when there is no text. */
export function DetailLine({ icon, text, hint, tone }) {
  if (!text) return null;

  return (
    <Row align="start">
      <Icon name={icon} size={20} tone={tone ?? 'muted'} />

      <Stack flex gap="none">
        <Text selectable tone={tone}>
          {text}
        </Text>
        {!!hint && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )}
      </Stack>
    </Row>
  );
}
