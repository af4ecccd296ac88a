import { msg } from '@curbloop/domain/language';
import { BILLING_MODES, FREQUENCIES, priceFor } from '@curbloop/domain/plans';
import { describeCancelReason } from '@curbloop/domain/schedule/cancel-reasons';
import { isSpent } from '@curbloop/domain/schedule/subscriptions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PauseBanner } from '../../components/schedule';
import {
  Banner,
  Button,
  Card,
  KeyValue,
  Pill,
  QueryState,
  Text,
} from '../../components/ui';
import { useFormat, useMe } from '../../hooks/data';
import { useSubscription } from '../../hooks/schedule';
import { PlanButtons } from './PlanButtons';
import { CancelPlanSheet } from './sheets/CancelPlanSheet';
import { ChoosePlanSheet } from './sheets/ChoosePlanSheet';
import { PauseSheet } from './sheets/PauseSheet';

const STATUSES = {
  active: { label: msg('Active'), tone: 'success' },
  paused: { label: msg('Paused'), tone: 'warning' },
  past_due: { label: msg('Past due'), tone: 'error' },
};

const SHEETS = {
  plan: ChoosePlanSheet,
  pause: PauseSheet,
  cancel: CancelPlanSheet,
};

function LivePlan({ subscription, bins, openSheet }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isCustomer = useMe().role === 'customer';

  const { status, nextVisit, comingPrice } = subscription;
  const billing = BILLING_MODES[subscription.billingMode];
  const isPaused = status === 'paused';
  const pill =
    status === 'active' && isSpent(subscription) ? undefined : STATUSES[status];

  return (
    <Card
      icon="tag-outline"
      title={subscription.planName}
      subtitle={t(billing.label)}
      action={pill && <Pill label={t(pill.label)} tone={pill.tone} />}
    >
      {isPaused && (
        <PauseBanner
          subscription={subscription}
          action={{ label: t('Change'), onPress: () => openSheet('pause') }}
        />
      )}

      <KeyValue
        label={
          subscription.hasOwnPrice && !isCustomer
            ? t('Their own price')
            : t('Price')
        }
        value={`${format.money(subscription.totalCents)} ${t(billing.unit)}`}
      />
      <KeyValue
        label={t('How often')}
        value={t(FREQUENCIES[subscription.frequency].label)}
      />
      <KeyValue
        label={t('Next visit')}
        value={
          nextVisit ? format.dateLabel(nextVisit, 'medium') : t('None booked')
        }
      />

      {comingPrice && (
        <Banner
          tone="info"
          message={t('From {{date}} the price is {{price}} {{unit}}.', {
            date: format.date(comingPrice.date, 'short'),
            price: format.money(priceFor(comingPrice, bins)),
            unit: t(billing.unit),
          })}
        />
      )}

      <PlanButtons subscription={subscription} openSheet={openSheet} />
    </Card>
  );
}

function NoPlan({ last, onStart }) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Card
      icon="tag-off-outline"
      tone="muted"
      title={t('No plan')}
      subtitle={
        last
          ? t('{{plan}} was cancelled on {{date}}', {
              plan: last.planName,
              date: format.dateTime(last.cancelledAt, 'full'),
            })
          : t('Visits are booked as soon as a plan starts.')
      }
    >
      {Boolean(last?.cancelReason) && (
        <Text tone="muted">
          {t('Reason: {{reason}}', {
            reason: describeCancelReason(last.cancelReason, t),
          })}
        </Text>
      )}

      <Button label={t('Start a plan')} onPress={onStart} />
    </Card>
  );
}

/**
 * A customer's plan and all that can be done with it, for them or the office.
 * `empty` replaces the office's card for someone with no plan.
 */
export function PlanCard({ customer, empty }) {
  const query = useSubscription(customer.id);
  const [sheet, openSheet] = useState(null);
  const OpenSheet = SHEETS[sheet];

  return (
    <>
      <QueryState query={query} compact>
        {(subscription) =>
          subscription && subscription.status !== 'cancelled' ? (
            <LivePlan
              subscription={subscription}
              bins={customer.bins}
              openSheet={openSheet}
            />
          ) : (
            (empty ?? (
              <NoPlan last={subscription} onStart={() => openSheet('plan')} />
            ))
          )
        }
      </QueryState>

      {OpenSheet && (
        <OpenSheet customer={customer} onClose={() => openSheet(null)} />
      )}
    </>
  );
}
