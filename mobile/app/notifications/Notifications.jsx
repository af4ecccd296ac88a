import { dateIn } from '@curbloop/domain/dates';
import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/lists';
import { HeaderButton } from '../../components/navigation';
import {
  NotificationRow,
  PermissionBanner,
} from '../../components/notifications';
import { EmptyState, Screen } from '../../components/ui';
import { useFormat, useMe, useToday } from '../../hooks/data';
import {
  useMarkRead,
  useNotificationPermission,
  useNotifications,
  useUnreadCount,
} from '../../hooks/notifications';
import { openNotification } from '../../stores/notifications';

function MarkAllRead() {
  const { t } = useTranslation();
  const markRead = useMarkRead();

  return (
    <HeaderButton
      variant="onHeader"
      icon="check-all"
      label={t('Mark all read')}
      loading={markRead.isPending}
      onPress={() => markRead.mutate()}
    />
  );
}

export function Notifications() {
  const { t } = useTranslation();
  const { company, role } = useMe();
  const format = useFormat();
  const today = useToday();
  const notifications = useNotifications();
  const count = useUnreadCount();
  const permission = useNotificationPermission();

  const timeOf = ({ createdAt }) =>
    dateIn(createdAt, company.timeZone) === today
      ? t('Today, {{time}}', { time: format.time(createdAt) })
      : format.dateTime(createdAt);

  return (
    <Screen
      title={t('Notifications')}
      subtitle={count > 0 && t('{{count}} unread', { count })}
      actions={count > 0 && <MarkAllRead />}
      scroll={false}
    >
      <PagedList
        label={t('Notifications')}
        query={notifications}
        header={
          ['askable', 'blocked'].includes(permission.state) && (
            <PermissionBanner {...permission} />
          )
        }
        renderItem={({ item }) => (
          <NotificationRow
            notification={item}
            time={timeOf(item)}
            onPress={
              item.path || !item.readAt
                ? () => openNotification(item)
                : undefined
            }
          />
        )}
        empty={
          <EmptyState
            icon="bell-check-outline"
            title={t("You're all caught up")}
            message={
              role === 'customer'
                ? t('Reminders, photos and receipts will show up here.')
                : t(
                    'New messages and changes that concern you will show up here.',
                  )
            }
          />
        }
      />
    </Screen>
  );
}
