import { useTranslation } from 'react-i18next';

import { KeyboardFrame } from '../../components/messages';
import { EmptyState, QueryState, Screen } from '../../components/ui';
import { useMe } from '../../hooks/data';
import { useCustomerThread, useThread } from '../../hooks/messages';
import { ThreadView } from './ThreadView';

/** The thread that `query` loads, opened at the message numbered `seq`. */
export function LoadedThread({ query, seq, ...view }) {
  const { t } = useTranslation();
  const isGone = query.error?.status === 404;

  if (query.data && !isGone) {
    return (
      <ThreadView
        key={`${query.data.id} ${seq}`}
        thread={query.data}
        seq={Number(seq) || undefined}
        {...view}
      />
    );
  }

  return (
    <Screen title={t('Messages')}>
      {isGone ? (
        <EmptyState
          icon="message-lock-outline"
          title={t("You aren't in this conversation")}
          message={t('Someone who is in it can add you.')}
        />
      ) : (
        <QueryState query={query} />
      )}
    </Screen>
  );
}

export function Conversation({ route: { params }, navigation }) {
  return (
    <KeyboardFrame>
      <LoadedThread
        query={useThread(params.id)}
        seq={params.seq}
        onLeft={() => navigation.goBack()}
      />
    </KeyboardFrame>
  );
}

/** A customer's Messages tab is their one thread. */
export function OwnConversation() {
  return (
    <KeyboardFrame>
      <LoadedThread query={useCustomerThread(useMe().customerId)} />
    </KeyboardFrame>
  );
}
