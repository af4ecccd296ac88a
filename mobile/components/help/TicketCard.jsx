import { useTranslation } from 'react-i18next';

import { Card, Text, Timeline } from '../ui';
import { TicketStatus } from './TicketStatus';

/** A ticket and its replies. `timeOf` words an instant. */
export function TicketCard({ ticket, askerName, timeOf }) {
  const { t } = useTranslation();

  const items = [ticket, ...ticket.replies].map((entry) => ({
    id: entry.id,
    time: timeOf(entry.createdAt),
    content: <Text selectable>{entry.body}</Text>,
    ...(entry.fromSupport
      ? { title: t('Support'), icon: 'lifebuoy', tone: 'info' }
      : { title: askerName, icon: 'account-outline', tone: 'brand' }),
  }));

  return (
    <Card
      title={ticket.subject}
      action={<TicketStatus ticket={ticket} />}
      gap="lg"
    >
      <Timeline items={items} />
    </Card>
  );
}
