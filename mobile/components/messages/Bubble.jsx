import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMe } from '../../hooks/data';
import { makeStyles, useTheme } from '../../hooks/ui';
import { Icon, Row, Text } from '../ui';
import { MessageFacts } from './MessageFacts';
import { MessagePhoto } from './MessagePhoto';
import { MessageText } from './MessageText';
import { Quote } from './Quote';

export function DeletedBubble() {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Row gap="xs" style={[styles.bubble, styles.deleted]}>
      <Icon name="cancel" size={16} tone="muted" />
      <Text tone="muted">{t('Message deleted')}</Text>
    </Row>
  );
}

export function Bubble({
  message,
  thread,
  people,
  isOutgoing,
  isInRun,
  onJump,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { userId } = useMe();
  const { replyTo, senderId, senderName, mentionIds } = message;

  const isNote = message.kind === 'note';
  const ink = isOutgoing && !isNote ? colors.onBrand : undefined;
  const isObvious =
    senderId === userId ||
    (senderId === thread.personId && thread.type !== 'route');

  return (
    <View
      style={[
        styles.bubble,
        isOutgoing && styles.outgoing,
        mentionIds.includes(userId) && styles.mentioned,
        isNote && styles.note,
      ]}
    >
      {isNote && (
        <Row gap="xs">
          <Icon name="lock" size={14} tone="warning" />
          <Text variant="tag" tone="warning" numberOfLines={1}>
            {t('Internal note · {{name}}', { name: senderName })}
          </Text>
        </Row>
      )}
      {!isNote && !isObvious && !isInRun && (
        <Text variant="tag" tone="brand" color={ink} numberOfLines={1}>
          {senderName}
        </Text>
      )}

      {replyTo && (
        <Quote message={replyTo} onPress={() => onJump(replyTo.seq)} />
      )}

      <MessagePhoto message={message} />
      <MessageText
        text={message.text}
        people={people.filter((person) => mentionIds.includes(person.userId))}
        color={ink}
      />
      <MessageFacts
        message={message}
        thread={thread}
        isOutgoing={isOutgoing}
        color={ink}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  bubble: {
    gap: space.xs,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  outgoing: { borderColor: colors.brand, backgroundColor: colors.brand },
  mentioned: { borderColor: colors.brand },
  note: {
    borderStyle: 'dashed',
    borderColor: colors.warning,
    backgroundColor: colors.warningTint,
  },
  deleted: { backgroundColor: colors.page },
}));
