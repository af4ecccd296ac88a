import { useTranslation } from 'react-i18next';

import {
  BinsCard,
  ContactCard,
  NotesCard,
  OutsideZonesBanner,
} from '../../components/customers';
import { Banner, Grid, Stack } from '../../components/ui';
import { useMe } from '../../hooks/data';
import { OnboardingPanel } from '../onboarding/OnboardingPanel';
import { ReferralsPanel } from '../referrals/ReferralsPanel';
import { PlanCard } from '../schedule/PlanCard';
import { AddressCard } from './AddressCard';

export function OverviewPanel({ customer, openSheet, onTab, onOpenCustomer }) {
  const { t } = useTranslation();
  const { services } = useMe();
  const { zone, postcode, subscription, onboarding } = customer;

  const checklist = <OnboardingPanel customer={customer} />;
  const isSettlingIn =
    Boolean(onboarding?.stage) && onboarding.stage !== 'complete';

  return (
    <>
      {!zone?.postcodes.includes(postcode) && (
        <OutsideZonesBanner postcode={postcode} />
      )}

      {subscription?.status === 'past_due' && (
        <Banner
          tone="error"
          message={t('Their card was declined.')}
          action={{ label: t('See invoices'), onPress: () => onTab('billing') }}
        />
      )}

      {Boolean(zone ?? subscription) && <PlanCard customer={customer} />}
      {isSettlingIn && checklist}

      <Grid minWidth={290} maxColumns={2}>
        <Stack>
          <ContactCard
            customer={customer}
            offersTexts={services.sms}
            onEdit={() => openSheet('contact')}
          />
          <NotesCard customer={customer} onEdit={() => openSheet('notes')} />
          <BinsCard customer={customer} onEdit={() => openSheet('bins')} />
        </Stack>

        <Stack>
          <AddressCard
            customer={customer}
            onEdit={() => openSheet('contact')}
          />
          <ReferralsPanel customer={customer} onOpen={onOpenCustomer} />
        </Stack>
      </Grid>

      {!isSettlingIn && checklist}
    </>
  );
}
