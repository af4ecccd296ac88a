import { dotted } from '@curbloop/domain/facts';

import { Avatar, ListRow, Row, Text } from '../ui';
import { ThreadAvatar } from './ThreadAvatar';
import { useWords } from './useWords';

/** A message out of its place. With its `thread`, it says where that is. */
export function FoundMessage({ message, thread, onPress, children, ...row }) {
  const words = useWords();

  // A thread may be named after the sender, who is then shown once.
  const names = new Set([
    thread && words.titleOf(thread),
    words.senderOf(message),
  ]);

  const avatar = thread ? (
    <ThreadAvatar thread={thread} />
  ) : (
    <Avatar name={message.senderName ?? words.senderOf(message)} />
  );

  return (
    <ListRow
      {...row}
      leading={!row.icon && avatar}
      onPress={() => onPress(message)}
    >
      <Row gap="sm" align="start">
        <Text flex variant="caption" tone="muted" numberOfLines={2}>
          {dotted(...names)}
        </Text>
        <Text variant="caption" tone="muted">
          {words.whenOf(message.sentAt)}
        </Text>
      </Row>

      <Text numberOfLines={3}>{words.summaryOf(message)}</Text>
      {children}
    </ListRow>
  );
}
