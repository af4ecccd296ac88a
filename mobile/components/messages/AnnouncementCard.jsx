import { useTranslation } from 'react-i18next';

import { useMe } from '../../hooks/data';
import {
  Button,
  Card,
  IconDisc,
  Pill,
  ProgressBar,
  Row,
  Stack,
  Text,
} from '../ui';
import { MessagePhoto } from './MessagePhoto';
import { MessageText } from './MessageText';
import { useWords } from './useWords';

function Tally({ message: { awaitingIds, acknowledgedIds }, onSeeWho }) {
  const { t } = useTranslation();
  const number = acknowledgedIds.length;
  const total = number + awaitingIds.length;
  const label = t('Acknowledged by {{number}} of {{total}}', { number, total });

  if (total === 0) return null;

  return (
    <Row>
      <Stack gap="xs" flex>
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <ProgressBar value={number} max={total} label={label} />
      </Stack>
      <Button
        size="small"
        variant="tinted"
        label={t('See who')}
        onPress={onSeeWho}
      />
    </Row>
  );
}

/** With `onSeeWho`, it also shows how many have acknowledged it. */
export function AnnouncementCard({ message, onAcknowledge, onSeeWho }) {
  const { t } = useTranslation();
  const words = useWords();
  const { userId } = useMe();
  const when = message.unsent ? t('sending') : words.whenOf(message.sentAt);

  return (
    <Card>
      <Row align="start">
        <IconDisc icon="bullhorn-outline" tone="warning" />
        <Stack gap="xs" flex>
          <MessageText variant="strong" text={message.text} />
          <MessagePhoto message={message} />
          <Text variant="caption" tone="muted">
            {`${words.senderOf(message)} · ${when}`}
          </Text>
          {message.acknowledgedIds.includes(userId) && !onSeeWho && (
            <Pill icon="check" label={t('You acknowledged this')} />
          )}
        </Stack>
      </Row>

      {onSeeWho && <Tally message={message} onSeeWho={onSeeWho} />}

      {message.awaitingIds.includes(userId) && (
        <Button icon="check" label={t('Got it')} onPress={onAcknowledge} />
      )}
    </Card>
  );
}
