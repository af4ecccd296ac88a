import { dotted } from '@curbloop/domain/facts';
import { msg } from '@curbloop/domain/language';
import { readersOf } from '@curbloop/domain/messaging/rows';
import { useTranslation } from 'react-i18next';

import { useFormat, useMe, useOnline } from '../../hooks/data';
import { Text } from '../ui';

const TEXT_STATUSES = {
  queued: msg('text queued'),
  sent: msg('text sent'),
  failed: msg('text failed'),
};

function progressOf({ status, failures }, isOnline, t) {
  if (status === 'refused') return t('not sent');

  return isOnline && failures === 0 ? t('sending') : t('waiting to send');
}

function receiptOf(message, thread, me, t) {
  const readers = readersOf(message, thread);

  if (thread.customerId) {
    const otherSide = me.customerId ? 'office' : thread.personId;

    return readers.includes(otherSide) && t('read');
  }

  if (readers.length === 0) return t('sent');

  return thread.type === 'direct'
    ? t('read')
    : t('read by {{number}}', { number: readers.length });
}

/** The small print under a message: when it was sent, and how far it got. */
export function MessageFacts({ message, thread, isOutgoing, color }) {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const isOnline = useOnline();
  const { unsent, channel, deliveryStatus } = message;

  const facts = unsent
    ? [progressOf(unsent, isOnline, t)]
    : [
        message.pinnedAt && me.memberId && t('pinned'),
        message.editedAt && t('edited'),
        channel === 'sms' &&
          (isOutgoing && me.memberId
            ? t(TEXT_STATUSES[deliveryStatus])
            : deliveryStatus === 'sent' && t('by text')),
        isOutgoing &&
          message.kind === 'text' &&
          receiptOf(message, thread, me, t),
      ];

  return (
    <Text variant="caption" tone="muted" color={color}>
      {dotted(format.time(message.sentAt), ...facts)}
    </Text>
  );
}
