import { useTranslation } from 'react-i18next';

import { QueryState, Screen } from '../../components/ui';
import { useCampaign } from '../../hooks/campaigns';
import { Drip } from './drips/Drip';
import { Postcard } from './postcards/Postcard';

const PAGES = { drip: Drip, postcard: Postcard };

export function Campaign({ route }) {
  const { t } = useTranslation();
  const campaign = useCampaign(route.params.id);
  const Page = PAGES[campaign.data?.kind];

  if (Page) return <Page key={campaign.data.id} campaign={campaign.data} />;

  return (
    <Screen title={t('Campaign')}>
      <QueryState query={campaign} />
    </Screen>
  );
}
