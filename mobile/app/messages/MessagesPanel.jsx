import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FoundMessage } from '../../components/messages';
import {
  Button,
  Card,
  EmptyState,
  Menu,
  Pill,
  QueryState,
} from '../../components/ui';
import { useCustomerThread, useTranscript } from '../../hooks/messages';

const MOST_SHOWN = 6;

const LOOKS = {
  text: { icon: 'message-text-outline' },
  note: { icon: 'lock-outline', tone: 'warning' },
  notice: { icon: 'email-fast-outline', tone: 'muted' },
};

function Latest({ thread }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, messages } = useTranscript(thread);

  const open = (seq) =>
    navigation.navigate('Conversation', { id: thread.id, seq });

  return (
    <Card
      title={t('Messages')}
      action={
        thread.needsReply && <Pill tone="warning" label={t('Needs a reply')} />
      }
      footer={
        <Button
          variant="tinted"
          label={t('Open the conversation')}
          onPress={open}
        />
      }
    >
      <QueryState query={query} compact>
        {messages.length === 0 ? (
          <EmptyState
            compact
            icon="message-text-outline"
            title={t('No messages yet')}
          />
        ) : (
          <Menu plain>
            {messages
              .slice(-MOST_SHOWN)
              .reverse()
              .map((message) => (
                <FoundMessage
                  key={message.id}
                  {...LOOKS[message.kind]}
                  message={message}
                  onPress={({ seq }) => open(seq)}
                >
                  {message.deliveryStatus === 'failed' && (
                    <Pill tone="error" label={t('Not delivered')} />
                  )}
                </FoundMessage>
              ))}
          </Menu>
        )}
      </QueryState>
    </Card>
  );
}

/** The end of a customer's thread, for their page. */
export function MessagesPanel({ customer }) {
  return (
    <QueryState query={useCustomerThread(customer.id)} compact>
      {(thread) => <Latest thread={thread} />}
    </QueryState>
  );
}
