import { CUSTOMER_STATUSES } from '@curbloop/domain/customers';
import { useTranslation } from 'react-i18next';

import { Pill } from '../ui';

const TONES = {
  active: 'success',
  paused: 'warning',
  lead: 'info',
  waitlist: 'violet',
  cancelled: 'muted',
};

export function CustomerStatus({ customer: { status, subscription } }) {
  const { t } = useTranslation();

  if (subscription?.status === 'past_due') {
    return <Pill tone="error" label={t('Past due')} />;
  }

  return (
    <Pill tone={TONES[status]} label={t(CUSTOMER_STATUSES[status].label)} />
  );
}
