import { ORIGINS } from '@curbloop/domain/customers';
import { useTranslation } from 'react-i18next';

import { ShowMore } from '../../components/lists';
import { Card, QueryState, Timeline } from '../../components/ui';
import { useCustomerActivity } from '../../hooks/customers';
import { useFormat } from '../../hooks/data';

const OFFICE_LOOK = { icon: 'pencil-outline', tone: 'info' };
const AUTOMATIC_LOOK = { icon: 'autorenew', tone: 'muted' };

const LOOKS = {
  owner: OFFICE_LOOK,
  staff: OFFICE_LOOK,
  driver: { icon: 'truck-outline', tone: 'warning' },
  customer: { icon: 'account-outline', tone: 'violet' },
};

export function HistoryPanel({ customer }) {
  const { t } = useTranslation();
  const format = useFormat();
  const activity = useCustomerActivity(customer.id);

  const changes = activity.items.map(
    ({ id, text, actorName, actorRole, createdAt }) => ({
      id,
      title: text,
      hint: `${actorName ?? t('Automatic')} · ${format.dateTime(createdAt, 'full')}`,
      ...(LOOKS[actorRole] ?? AUTOMATIC_LOOK),
    }),
  );

  const beginning = {
    id: customer.id,
    title: t(ORIGINS[customer.origin].label),
    hint: format.dateTime(customer.createdAt, 'full'),
    icon: 'account-plus-outline',
  };

  return (
    <Card title={t('Who changed what')}>
      <QueryState query={activity} compact>
        <Timeline
          items={activity.hasNextPage ? changes : [...changes, beginning]}
        />
      </QueryState>

      <ShowMore query={activity} />
    </Card>
  );
}
