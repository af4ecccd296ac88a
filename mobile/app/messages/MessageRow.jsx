import { isOffice } from '@curbloop/domain/roles';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import {
  AnnouncementCard,
  Bubble,
  DayDivider,
  DeletedBubble,
  EventLine,
  MessageFrame,
  NewDivider,
  NoticeCard,
  Reactions,
} from '../../components/messages';
import { Stack } from '../../components/ui';
import { useMe } from '../../hooks/data';
import { useMessageChanges } from '../../hooks/messages';
import { openPath } from '../../stores/destination';
import { MessageTrouble } from './MessageTrouble';
import { ReportMessage } from './ReportMessage';

/** In a customer's thread, the whole office is on one side. */
function isFromMySide({ senderId }, thread, me) {
  return thread.customerId && me.memberId
    ? senderId !== thread.personId
    : senderId === me.userId;
}

function Body({ message, openSheet, ...bubble }) {
  const me = useMe();
  const changes = useMessageChanges();
  const inOffice = isOffice(me.role);
  const path = !inOffice && message.details?.path;

  if (message.deletedAt) return <DeletedBubble />;

  switch (message.kind) {
    case 'report':
      return (
        <ReportMessage
          key={message.id}
          message={message}
          openSheet={openSheet}
        />
      );
    case 'announcement':
      return (
        <AnnouncementCard
          message={message}
          onAcknowledge={() => changes.acknowledge(message)}
          onSeeWho={inOffice && (() => openSheet('acknowledgements', message))}
        />
      );
    case 'notice':
      return (
        <NoticeCard
          message={message}
          showsDeliveries={inOffice}
          onOpen={path ? () => openPath(path) : undefined}
        />
      );
    default:
      return <Bubble message={message} {...bubble} />;
  }
}

function Message({ isFound, onReply, ...body }) {
  const me = useMe();
  const changes = useMessageChanges();
  const { message, thread, openSheet } = body;

  const isLive = !message.deletedAt && !message.unsent;
  const isCard =
    ['announcement', 'report'].includes(message.kind) && !message.deletedAt;
  const isOutgoing = isFromMySide(message, thread, me);

  return (
    <MessageFrame
      isOutgoing={isOutgoing}
      isCard={isCard}
      isFound={isFound}
      onActions={isLive ? () => openSheet('actions', message) : undefined}
      onReply={!thread.isClosed && (() => onReply(message))}
      footer={
        isLive && (
          <Reactions
            reactions={message.reactions}
            onToggle={(reaction) => changes.toggleReaction(message, reaction)}
            style={isOutgoing && styles.atEnd}
          />
        )
      }
    >
      <Body {...body} isOutgoing={isOutgoing} />
    </MessageFrame>
  );
}

function Event({ message }) {
  const { routeId, date } = message.details;
  const screen = isOffice(useMe().role) ? 'routes' : 'today';

  return (
    <EventLine
      message={message}
      onPress={routeId && (() => openPath(`/${screen}?date=${date}`))}
    />
  );
}

export const MessageRow = memo(function MessageRow({
  day,
  isFirstNew,
  ...props
}) {
  const { message, isInRun } = props;

  return (
    <Stack gap="xs" style={isInRun ? styles.close : styles.apart}>
      {!!day && <DayDivider day={day} />}
      {isFirstNew && <NewDivider />}

      {message.kind === 'event' ? (
        <Event message={message} />
      ) : (
        <Message {...props} />
      )}
      <MessageTrouble message={message} />
    </Stack>
  );
});

const styles = StyleSheet.create({
  close: { paddingTop: 3 },
  apart: { paddingTop: 10 },
  atEnd: { justifyContent: 'flex-end' },
});
