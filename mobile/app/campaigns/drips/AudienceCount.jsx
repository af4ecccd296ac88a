import { useTranslation } from 'react-i18next';

import { Banner, QueryState, Skeleton } from '../../../components/ui';
import { useAudienceCount } from '../../../hooks/campaigns';
import { useFormat } from '../../../hooks/data';

export function AudienceCount({ drip }) {
  const { t } = useTranslation();
  const format = useFormat();
  const audience = useAudienceCount(drip);

  return (
    <QueryState query={audience} skeleton={<Skeleton height={72} />} compact>
      {({ count }) => (
        <Banner
          tone="info"
          icon="account-group-outline"
          title={t('{{number}} people match today', {
            count,
            number: format.number(count),
            defaultValue_one: '{{number}} person matches today',
          })}
          message={
            drip.trigger === 'manual'
              ? t('It goes to those who match at the moment you start it.')
              : t(
                  'Starting it sends them nothing. It goes to each new match after that.',
                )
          }
        />
      )}
    </QueryState>
  );
}
