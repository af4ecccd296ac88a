import { rowsOf } from '@curbloop/domain/messaging/rows';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  MessageList,
  THREAD_PURPOSES,
  Typists,
} from '../../components/messages';
import { EmptyState, QueryState, Stack } from '../../components/ui';
import { useMe } from '../../hooks/data';
import { useReadMark, useTypists } from '../../hooks/messages';
import { now } from '../../services/clock';
import { MessageRow } from './MessageRow';
import { AllAnswersSheet, AnswerSheet } from './ReportMessage';
import { AcknowledgementsSheet } from './sheets/AcknowledgementsSheet';
import { MessageSheet } from './sheets/MessageSheet';

const SHORT_TEXT = 160;

// They live here, since the list reuses its rows as it scrolls.
const SHEETS = {
  actions: MessageSheet,
  acknowledgements: AcknowledgementsSheet,
  answers: AllAnswersSheet,
  answer: AnswerSheet,
};

function Beginning({ thread }) {
  const { t } = useTranslation();
  const { customerId } = useMe();

  const forCustomers = customerId
    ? t('Ask us anything about your service. You can add a photo.')
    : t('They read it in the app, or by email if they leave it unread.');

  return (
    <EmptyState
      icon="message-text-outline"
      title={t('No messages yet')}
      message={
        thread.customerId ? forCustomers : t(THREAD_PURPOSES[thread.type])
      }
    />
  );
}

const WhoIsTyping = ({ threadId }) => <Typists names={useTypists(threadId)} />;

/** The message that was jumped to, or else the first new one, or the end. */
function startOf(rows, { seq, jumps }) {
  const index = rows.findIndex((row) =>
    seq ? row.message.seq === seq : jumps === 0 && row.isFirstNew,
  );

  if (index < 0) return undefined;

  // A short message before it gives it context, and can't push it out of view.
  const { kind, text } = rows[index - 1]?.message ?? {};

  return kind === 'text' && text.length < SHORT_TEXT ? index - 1 : index;
}

export function Transcript({ thread, people, transcript, onReply, onEdit }) {
  const { userId, company } = useMe();
  const [opening] = useState(() => ({
    readSeq: thread.readSeq,
    openedAt: now(),
  }));
  const [{ name, messageId, ...sheet }, setSheet] = useState({});
  const { query, messages, place, isAway, seqToRead, jumpTo } = transcript;

  useReadMark(thread, isAway || transcript.hasNewer ? 0 : seqToRead);

  const rows = useMemo(
    () => rowsOf(messages, { ...opening, userId, timeZone: company.timeZone }),
    [messages, opening, userId, company.timeZone],
  );

  const openSheet = useCallback(
    (chosen, { id }, more) =>
      setSheet({ ...more, name: chosen, messageId: id, visible: true }),
    [],
  );

  if (messages.length === 0 || query.isPending) {
    return (
      <Stack flex justify="center" padding="lg">
        <QueryState query={query}>
          <Beginning thread={thread} />
        </QueryState>
      </Stack>
    );
  }

  const Sheet = SHEETS[name];
  const subject = messages.find(({ id }) => id === messageId);
  const unseen = messages.filter(
    ({ seq, senderId }) =>
      seq > thread.readSeq && senderId && senderId !== userId,
  );

  return (
    <>
      <MessageList
        key={place.jumps}
        rows={rows}
        startIndex={startOf(rows, place)}
        transcript={transcript}
        unseenCount={unseen.length}
        renderRow={(row) => (
          <MessageRow
            {...row}
            isFound={Boolean(place.seq) && row.message.seq === place.seq}
            thread={thread}
            people={people}
            openSheet={openSheet}
            onReply={onReply}
            onJump={jumpTo}
          />
        )}
      />
      <WhoIsTyping threadId={thread.id} />

      {subject && (
        <Sheet
          {...sheet}
          message={subject}
          thread={thread}
          openSheet={openSheet}
          onReply={onReply}
          onEdit={onEdit}
          onClose={() => setSheet((last) => ({ ...last, visible: false }))}
        />
      )}
    </>
  );
}
