import { greetingName } from '@curbloop/domain/names';
import { useTranslation } from 'react-i18next';

import { Badge, Icon, ListRow, Pill, Row, Text } from '../ui';
import { ThreadAvatar } from './ThreadAvatar';
import { useWords } from './useWords';

function Preview({ thread, draft }) {
  const { t } = useTranslation();
  const words = useWords();
  const { lastMessage, type, personId } = thread;

  if (draft) {
    return (
      <>
        <Text tone="error">{t('Draft:')}</Text> {draft}
      </>
    );
  }

  if (!lastMessage) return t('No messages yet');

  const { senderId, kind } = lastMessage;
  const summary = words.summaryOf(lastMessage);

  if (kind === 'note') return t('Note: {{text}}', { text: summary });
  if (!senderId || (senderId === personId && type !== 'route')) return summary;

  return `${greetingName(words.senderOf(lastMessage))}: ${summary}`;
}

export function ThreadRow({ thread, draft, isOnShift, selected, onPress }) {
  const { t } = useTranslation();
  const words = useWords();
  const { lastMessage, unreadCount, mentionCount, muted, needsReply } = thread;
  const isLoud = unreadCount > 0 && !muted;

  return (
    <ListRow
      card
      leading={<ThreadAvatar thread={thread} isOnShift={isOnShift} />}
      selected={selected}
      onPress={onPress}
    >
      <Row gap="xs" align="baseline">
        <Text variant="strong" flex numberOfLines={2}>
          {words.titleOf(thread)}
        </Text>
        {muted && (
          <Icon
            name="bell-off-outline"
            size={14}
            tone="muted"
            label={t('Muted')}
          />
        )}
        {lastMessage && (
          <Text
            variant={isLoud ? 'tag' : 'caption'}
            tone={isLoud ? 'brand' : 'muted'}
          >
            {words.whenOf(lastMessage.sentAt)}
          </Text>
        )}
      </Row>

      <Row gap="xs">
        <Text flex numberOfLines={1} tone={isLoud ? undefined : 'muted'}>
          <Preview thread={thread} draft={draft} />
        </Text>
        <Badge
          count={mentionCount > 0 && `@${mentionCount}`}
          label={t('{{count}} mentions', {
            count: mentionCount,
            defaultValue_one: '{{count}} mention',
          })}
        />
        <Badge
          count={unreadCount}
          tone={muted ? 'muted' : 'brand'}
          label={t('{{number}} unread', { number: unreadCount })}
        />
      </Row>

      {needsReply && <Pill tone="warning" label={t('Needs a reply')} />}
    </ListRow>
  );
}
