import { describeOffer } from '@curbloop/domain/rewards/referrals';
import { useTranslation } from 'react-i18next';

import { useCopyLink } from '../../hooks/files/useCopyLink';
import { canShare, shareLink } from '../../services/device/share';
import { Button, Card, Text } from '../ui';

export function ReferralInvite({ referral, company, format }) {
  const { t } = useTranslation();
  const copyLink = useCopyLink();
  const url = referral.link;

  const copy = () => copyLink(url);

  const share = () =>
    shareLink({
      url,
      message: t('I just booked bin cleaning with {{company}}.', {
        company: company.name,
      }),
    }).catch(copy);

  return (
    <Card
      icon="account-heart-outline"
      tone="violet"
      title={describeOffer(referral, { t, format })}
      subtitle={t('Pass your own link to a neighbor')}
    >
      <Text tone="muted" selectable>
        {url}
      </Text>
      <Button
        variant="tinted"
        icon={canShare() ? 'share-variant' : 'content-copy'}
        label={canShare() ? t('Share') : t('Copy link')}
        onPress={canShare() ? share : copy}
      />
    </Card>
  );
}
