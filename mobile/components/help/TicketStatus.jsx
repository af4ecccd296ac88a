import { useTranslation } from 'react-i18next';

import { Pill } from '../ui';

export function TicketStatus({ ticket }) {
  const { t } = useTranslation();

  if (ticket.status === 'closed')
    return <Pill label={t('Closed')} tone="muted" />;

  return ticket.isAnswered ? (
    <Pill label={t('Answered')} tone="success" />
  ) : (
    <Pill label={t('Waiting')} tone="warning" />
  );
}
