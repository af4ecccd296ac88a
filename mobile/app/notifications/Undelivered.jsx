import { dotted } from '@curbloop/domain/facts';
import { DELIVERY_REASONS } from '@curbloop/domain/notices/deliveries';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/lists';
import { HeaderButton } from '../../components/navigation';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  ListRow,
  Row,
  Screen,
  Text,
} from '../../components/ui';
import { useFormat } from '../../hooks/data';
import {
  useDismissDeliveries,
  useFailedDeliveries,
  useRetryDelivery,
} from '../../hooks/notifications';
import { useConfirm } from '../../hooks/ui';

function HeldUp({ channel, reason, count }) {
  const { t } = useTranslation();

  return (
    <Banner
      tone="warning"
      title={
        channel === 'sms'
          ? t('{{count}} texts are waiting', {
              count,
              defaultValue_one: '{{count}} text is waiting',
            })
          : t('{{count}} emails are waiting', {
              count,
              defaultValue_one: '{{count}} email is waiting',
            })
      }
      message={t(DELIVERY_REASONS[reason])}
    />
  );
}

function FailedRow({ delivery }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const retry = useRetryDelivery();
  const dismiss = useDismissDeliveries();

  const { id, customerId, name, channel, recipient } = delivery;
  const address = recipient && format.phone(recipient);

  const buttons = (
    <Row gap="sm" wrap>
      <Button
        size="small"
        variant="tinted"
        icon="refresh"
        label={t('Send again')}
        loading={retry.isPending}
        onPress={() => retry.mutate(id)}
      />
      <Button
        size="small"
        variant="quiet"
        label={t('Dismiss')}
        loading={dismiss.isPending}
        onPress={() => dismiss.mutate([id])}
      />
    </Row>
  );

  return (
    <Card padded={false} gap="none" footer={buttons}>
      <ListRow
        title={name ?? address}
        hint={name && address}
        onPress={
          customerId &&
          (() => navigation.navigate('Customer', { id: customerId }))
        }
      >
        <Text tone="error">{t(DELIVERY_REASONS[delivery.reason])}</Text>
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {dotted(
            channel === 'sms' ? t('Text message') : t('Email'),
            format.dateTime(delivery.createdAt),
            delivery.summary,
          )}
        </Text>
      </ListRow>
    </Card>
  );
}

export function Undelivered() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const failed = useFailedDeliveries();
  const dismiss = useDismissDeliveries();
  const heldUp = failed.data?.pages[0].heldUp ?? [];

  async function dismissAll() {
    const agreed = await confirm({
      title: t('Clear this list?'),
      message: t(
        "Each message stays marked as failed in the customer's conversation.",
      ),
      confirmLabel: t('Clear'),
    });

    if (agreed) dismiss.mutate();
  }

  return (
    <Screen
      title={t('Undelivered messages')}
      subtitle={failed.items.length > 0 && t('See why, and send again')}
      actions={
        failed.items.length > 1 && (
          <HeaderButton
            variant="onHeader"
            icon="playlist-remove"
            label={t('Clear')}
            onPress={dismissAll}
          />
        )
      }
      scroll={false}
    >
      <PagedList
        label={t('Undelivered messages')}
        query={failed}
        header={
          heldUp.length > 0 &&
          heldUp.map((held) => (
            <HeldUp key={`${held.channel} ${held.reason}`} {...held} />
          ))
        }
        renderItem={({ item }) => <FailedRow key={item.id} delivery={item} />}
        empty={
          <EmptyState
            icon="email-check-outline"
            title={t('Nothing has failed')}
            message={t(
              'An email or text that is refused will show up here, with the reason.',
            )}
          />
        }
      />
    </Screen>
  );
}
