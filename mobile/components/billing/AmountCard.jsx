import { Card, Row, Stack, Text } from '../ui';

/** One large amount, with what can be done about it underneath. */
export function AmountCard({ label, amount, tone, badge, hint, children }) {
  return (
    <Card gap="lg">
      <Stack gap="xs" align="center">
        <Text tone="muted">{label}</Text>
        <Text variant="display" tone={tone}>
          {amount}
        </Text>
        {!!badge && <Row>{badge}</Row>}
        {!!hint && (
          <Text tone="muted" align="center">
            {hint}
          </Text>
        )}
      </Stack>

      {children}
    </Card>
  );
}
