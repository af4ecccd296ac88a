import { CANCEL_REASONS } from '@curbloop/domain/schedule/cancel-reasons';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { Button } from '../ui';
import { RankingCard } from './RankingCard';

export function ZoneRevenueCard({ zones, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <RankingCard
      tone="brand"
      title={t('Revenue by zone')}
      subtitle={t('Last 90 days')}
      method={t(
        'What was paid in the last 90 days, less refunds and sales tax, by the zone that the home was in when it was invoiced. Choose a zone to see its customers.',
      )}
      empty={{
        icon: 'map-outline',
        message: t('Zones are ranked here once customers pay.'),
      }}
      rows={zones.map(({ zoneId, name, cents }) => ({
        key: zoneId ?? 'none',
        label: name ?? t('No zone'),
        amount: cents,
        text: format.wholeDollars(cents),
        onPress: zoneId && (() => onOpen('Customers', { zoneId })),
      }))}
    />
  );
}

export function CancelReasonsCard({ reasons, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <RankingCard
      tone="violet"
      title={t('Why people cancel')}
      subtitle={t('All former customers')}
      method={t(
        'Every cancelled customer, by the reason given when their last plan ended. Those who used their own words are under "Another reason", and their page has what they said.',
      )}
      empty={{ icon: 'heart-outline', message: t('Nobody has cancelled.') }}
      rows={reasons.map(({ cancelReason, count }) => ({
        key: cancelReason,
        label: t(CANCEL_REASONS[cancelReason].label),
        amount: count,
        text: format.number(count),
        onPress: () => onOpen('Customers', { cancelReason }),
      }))}
    />
  );
}

export function WaitlistByZipCard({ postcodes, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <RankingCard
      tone="info"
      title={t('Waitlist by ZIP')}
      subtitle={t('Where to grow next')}
      method={t(
        'Everyone on the waitlist, by ZIP code. Add a ZIP to a zone to start serving it.',
      )}
      empty={{
        icon: 'map-marker-plus-outline',
        message: t('People who sign up outside your zones show up here.'),
      }}
      footer={
        postcodes.length > 0 && (
          <Button
            variant="quiet"
            size="small"
            label={t('Manage the waitlist')}
            onPress={() => onOpen('Enrollment')}
          />
        )
      }
      rows={postcodes.map(({ postcode, count }) => ({
        key: postcode,
        label: postcode,
        amount: count,
        text: format.number(count),
        onPress: () => onOpen('Customers', { status: 'waitlist', postcode }),
      }))}
    />
  );
}
