import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  EmptyState,
  QueryState,
  Screen,
} from '../../components/ui';
import { useUnsubscribe } from '../../hooks/notifications/useUnsubscribe';

/** Mail filters open every link, so only the button changes anything. */
export function Unsubscribe({ route }) {
  const { t } = useTranslation();
  const { query, stop, undo } = useUnsubscribe(route.params);

  const stillSent = t(
    "You'll still get visit reminders, receipts and replies to your messages.",
  );

  return (
    <Screen
      title={query.data?.companyName ?? t('Unsubscribe')}
      subtitle={t('Email preferences')}
      centered
      onBack={null}
    >
      <QueryState query={query}>
        {({ subscribed }) => (
          <Card>
            {subscribed ? (
              <EmptyState
                icon="email-off-outline"
                title={t('Stop offers and news by email?')}
                message={stillSent}
              >
                <Button
                  label={t('Unsubscribe')}
                  loading={stop.isPending}
                  onPress={() => stop.mutate()}
                />
              </EmptyState>
            ) : (
              <EmptyState
                icon="check"
                title={t("You're unsubscribed")}
                message={stillSent}
              >
                <Button
                  variant="outline"
                  label={t('Subscribe again')}
                  loading={undo.isPending}
                  onPress={() => undo.mutate()}
                />
              </EmptyState>
            )}
          </Card>
        )}
      </QueryState>
    </Screen>
  );
}
