import { describeOffer } from '@curbloop/domain/rewards/referrals';
import { useTranslation } from 'react-i18next';

import { useShareLink } from '../../hooks/files/useShareLink';
import { Button, Card, Text } from '../ui';

export function ReferralInvite({ referral, company, format }) {
  const { t } = useTranslation();
  const { copy, share } = useShareLink(
    referral.link,
    t('I just booked bin cleaning with {{company}}.', {
      company: company.name,
    }),
  );

  return (
    <Card
      icon="account-heart-outline"
      tone="violet"
      title={describeOffer(referral, { t, format })}
      subtitle={t('Pass your own link to a neighbor')}
    >
      <Text tone="muted" selectable>
        {referral.link}
      </Text>
      <Button
        variant="tinted"
        icon={share ? 'share-variant' : 'content-copy'}
        label={share ? t('Share') : t('Copy link')}
        onPress={share ?? copy}
      />
    </Card>
  );
}
