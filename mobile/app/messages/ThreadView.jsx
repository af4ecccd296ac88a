import { dotted } from '@curbloop/domain/facts';
import { useCallback, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ThreadAvatar, useWords } from '../../components/messages';
import { Screen, Text } from '../../components/ui';
import { useMe, useOnline } from '../../hooks/data';
import { useTeam, useTranscript } from '../../hooks/messages';
import { useLayout } from '../../hooks/ui';
import { space } from '../../styles';
import { ROLE_LABELS } from '../../utils/roleLabels';
import { Composer } from './Composer';
import { CustomerFacts } from './CustomerFacts';
import { PinnedBar } from './PinnedBar';
import { ThreadActions } from './ThreadActions';
import { Transcript } from './Transcript';

function useSubtitle({ type, personId, streetLine, participantIds }, people) {
  const { t } = useTranslation();
  const me = useMe();
  const person = people.find(({ userId }) => userId === personId);
  const onShift = people.filter((member) => member.onShift).length;

  if (me.customerId) return me.company.name;
  if (type === 'customer') return streetLine;
  if (personId === me.userId) return t('You and the office');

  const facts = personId
    ? [
        type === 'route' && t('Dispatch'),
        person && (person.truckName ?? t(ROLE_LABELS[person.role])),
        person?.onShift && t('On shift'),
      ]
    : [
        t('{{count}} people', {
          count: participantIds.length,
          defaultValue_one: '{{count}} person',
        }),
        onShift > 0 && t('{{number}} on shift', { number: onShift }),
      ];

  return dotted(...facts);
}

/** Someone who wrote by text is answered by text. */
function usualModeOf({ customerId, personId, textBarrier }, messages) {
  const theirLast = messages.findLast(({ senderId }) => senderId === personId);

  return customerId && !textBarrier && theirLast?.channel === 'sms'
    ? 'sms'
    : 'app';
}

/** One conversation, as a whole screen or as the pane beside the list. */
export function ThreadView({ thread, seq, isPane, onLeft }) {
  const { t } = useTranslation();
  const words = useWords();
  const me = useMe();
  const { gutter } = useLayout();
  const isOnline = useOnline();
  const team = useTeam();
  const transcript = useTranscript(thread, seq);
  const composer = useRef(null);

  const people = useMemo(
    () => team.filter(({ userId }) => thread.participantIds.includes(userId)),
    [team, thread.participantIds],
  );
  const isWithOther = thread.personId && thread.personId !== me.userId;
  const title = isWithOther ? thread.name : words.titleOf(thread);
  const subtitle = useSubtitle(thread, people);
  const reply = useCallback((message) => composer.current.reply(message), []);

  // The list runs under the header, and out to where its rows' own margins are.
  const reach = {
    flex: 1,
    marginTop: isPane || !isOnline ? -space.md : -gutter,
    marginHorizontal: -space.md,
  };

  const footer = thread.isClosed ? (
    <Text tone="muted" align="center">
      {thread.customerId
        ? t('This account was deleted')
        : t('This person has left the team')}
    </Text>
  ) : (
    <Composer
      ref={composer}
      thread={thread}
      people={people}
      usualMode={usualModeOf(thread, transcript.messages)}
      onSent={transcript.showLatest}
    />
  );

  return (
    <Screen
      title={me.customerId ? t('Messages') : title}
      subtitle={subtitle}
      leading={isPane && <ThreadAvatar thread={thread} />}
      actions={
        <ThreadActions
          thread={thread}
          people={people}
          onJump={transcript.jumpTo}
          onLeft={onLeft}
        />
      }
      header={
        thread.customerId && me.memberId && <CustomerFacts thread={thread} />
      }
      footer={footer}
      scroll={false}
      avoidKeyboard={false}
    >
      <View style={reach}>
        <PinnedBar thread={thread} onJump={transcript.jumpTo} />
        <Transcript
          thread={thread}
          people={people}
          transcript={transcript}
          onReply={reply}
          onEdit={(message) => composer.current.edit(message)}
        />
      </View>
    </Screen>
  );
}
