import { describeOffer } from '@curbloop/domain/rewards/referrals';
import { useTranslation } from 'react-i18next';

import { LinkCard } from '../../components/qr';
import { QueryState, Skeleton } from '../../components/ui';
import { useFormat, useMe } from '../../hooks/data';
import { useReferrer } from '../../hooks/referrals';

/** The signed-in customer's own link, under what it is worth. */
export function ReferralLinkCard({ hint }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { customerId, company } = useMe();
  const query = useReferrer(customerId);

  function invitation({ refereeCents }) {
    const values = {
      companyName: company.name,
      amount: format.price(refereeCents),
    };

    return refereeCents > 0
      ? t(
          '{{companyName}} cleans my bins. Sign up with my link and get {{amount}} of credit:',
          values,
        )
      : t('{{companyName}} cleans my bins. Here is my link:', values);
  }

  return (
    <QueryState query={query} compact skeleton={<Skeleton height={420} />}>
      {({ link, code, rewards }) => (
        <LinkCard
          title={describeOffer(rewards, { t, format })}
          hint={hint}
          url={link}
          code={code}
          shareMessage={invitation(rewards)}
        />
      )}
    </QueryState>
  );
}
