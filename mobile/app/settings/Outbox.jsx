import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Card,
  EmptyState,
  ListRow,
  Menu,
  Row,
  Screen,
  Section,
  Text,
} from '../../components/ui';
import { useFormat, useOnline } from '../../hooks/data';
import { usePending, useRefused } from '../../hooks/outbox';
import { useConfirm } from '../../hooks/ui';
import { outbox } from '../../stores/outbox';

function RefusedCard({ item }) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();

  async function discard() {
    const agreed = await confirm({
      title: t('Discard this change?'),
      message: t('It is deleted from this device, with any photos in it.'),
      confirmLabel: t('Discard change'),
      danger: true,
    });

    if (agreed) await outbox.discard(item.id);
  }

  return (
    <Card
      icon="cloud-alert-outline"
      tone="error"
      title={item.label}
      subtitle={format.dateTime(item.createdAt)}
    >
      <Text>{item.error.message}</Text>

      <Row gap="sm">
        <Button
          flex
          variant="dangerOutline"
          label={t('Discard')}
          onPress={discard}
        />
        <Button flex label={t('Retry')} onPress={() => outbox.retry(item.id)} />
      </Row>
    </Card>
  );
}

function Delay({ items, isOnline }) {
  const { t } = useTranslation();

  if (isOnline && !items.some(({ failures }) => failures > 0)) return null;

  return (
    <Banner
      tone="warning"
      icon={isOnline ? 'cloud-sync-outline' : 'cloud-off-outline'}
      message={
        isOnline
          ? t('The server is not taking changes just now. We keep trying.')
          : t('Offline – changes will sync')
      }
    />
  );
}

export function Outbox() {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useOnline();
  const refused = useRefused();
  const waiting = usePending().filter(({ status }) => status === 'waiting');

  return (
    <Screen title={t('Unsent changes')} subtitle={t('Kept on this device')}>
      {waiting.length > 0 && <Delay items={waiting} isOnline={isOnline} />}

      {refused.length > 0 && (
        <Section title={t('Not saved')}>
          {refused.map((item) => (
            <RefusedCard key={item.id} item={item} />
          ))}
        </Section>
      )}

      {waiting.length > 0 && (
        <Menu
          title={t('Waiting to send')}
          action={
            isOnline && (
              <Button
                variant="quiet"
                size="small"
                label={t('Send now')}
                onPress={outbox.sendNow}
              />
            )
          }
        >
          {waiting.map(({ id, label, createdAt }) => (
            <ListRow
              key={id}
              icon="cloud-upload-outline"
              tone="warning"
              title={label}
              hint={format.dateTime(createdAt)}
            />
          ))}
        </Menu>
      )}

      {refused.length + waiting.length === 0 && (
        <EmptyState
          icon="cloud-check-outline"
          title={t('Everything is sent')}
          message={t(
            'Without a connection, messages and work on a route wait here until it is back.',
          )}
        />
      )}
    </Screen>
  );
}
