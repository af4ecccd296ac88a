import { useTranslation } from 'react-i18next';

import { ShowMore } from '../../components/lists';
import { HowItWorks, ReferralRow } from '../../components/referrals';
import {
  Banner,
  Card,
  Columns,
  EmptyState,
  HeaderFigures,
  Menu,
  QueryState,
  Screen,
} from '../../components/ui';
import { useFormat, useMe } from '../../hooks/data';
import { useReferrals, useReferrer } from '../../hooks/referrals';
import { ReferralLinkCard } from './ReferralLinkCard';

function OwnReward({ referral }) {
  const { t } = useTranslation();
  const format = useFormat();

  if (referral?.status !== 'pending' || !referral.refereeRewardCents)
    return null;

  return (
    <Banner
      tone="success"
      icon="account-heart-outline"
      message={t(
        "{{name}} referred you, so you'll get {{amount}} of credit once your first invoice is paid.",
        {
          name: referral.referrerName,
          amount: format.price(referral.refereeRewardCents),
        },
      )}
    />
  );
}

function Friends({ query }) {
  const { t } = useTranslation();

  return (
    <Card title={t('Your friends')} gap="xs">
      <QueryState query={query} compact>
        <Menu plain>
          {query.items.map((referral) => (
            <ReferralRow key={referral.id} referral={referral} />
          ))}
        </Menu>

        {query.items.length === 0 && (
          <EmptyState
            compact
            icon="account-heart-outline"
            title={t('Nobody yet')}
            message={t('Friends who sign up with your link show here.')}
          />
        )}
        <ShowMore query={query} />
      </QueryState>
    </Card>
  );
}

export function Refer() {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useReferrer(useMe().customerId);
  const friends = useReferrals({ limit: 10 });
  const { data } = query;

  const figures = data?.signups > 0 && [
    { label: t('Friends signed up'), value: format.number(data.signups) },
    { label: t('Credit earned'), value: format.price(data.earnedCents) },
  ];

  return (
    <Screen
      title={t('Refer a friend')}
      width="wide"
      header={figures && <HeaderFigures figures={figures} />}
      onRefresh={() => Promise.all([query.refetch(), friends.refetch()])}
    >
      <QueryState query={query}>
        {({ rewards, ownReferral }) => (
          <>
            <OwnReward referral={ownReferral} />

            <Columns>
              <ReferralLinkCard
                hint={t('Share your link with as many neighbors as you like.')}
              />
              <>
                <Friends query={friends} />
                <HowItWorks rewards={rewards} />
              </>
            </Columns>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
