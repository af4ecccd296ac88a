import { useTranslation } from 'react-i18next';

import { HeaderButton } from '../../components/navigation';
import { Chips, Screen } from '../../components/ui';
import { useCampaigns, useCreateCampaign } from '../../hooks/campaigns';
import { useDisclosure } from '../../hooks/ui';
import { SetupSheet } from './drips/SetupSheet';
import { Gallery } from './Gallery';
import { newPostcard } from './postcards/PostcardLayouts';

export function Campaigns({ route, navigation }) {
  const { t, i18n } = useTranslation();
  const isPostcards = route.params?.kind === 'postcard';
  const kind = isPostcards ? 'postcard' : 'drip';

  const campaigns = useCampaigns(kind);
  const create = useCreateCampaign();
  const newDrip = useDisclosure();

  const open = ({ id }) => navigation.navigate('Campaign', { id });
  const startFrom = (draft) =>
    !create.isPending && create.mutate(draft, { onSuccess: open });

  return (
    <Screen
      title={t('Campaigns')}
      width="wide"
      onRefresh={campaigns.refetch}
      actions={
        <HeaderButton
          icon="plus"
          label={isPostcards ? t('New postcard') : t('New drip')}
          loading={create.isPending}
          onPress={
            isPostcards
              ? () => startFrom(newPostcard('spotlight', i18n))
              : newDrip.open
          }
        />
      }
      header={
        <Chips
          label={t('Kind of campaign')}
          options={[
            { value: 'drip', label: t('Drips'), icon: 'email-fast-outline' },
            {
              value: 'postcard',
              label: t('Postcards'),
              icon: 'mailbox-outline',
            },
          ]}
          value={kind}
          onChange={(chosen) => navigation.setParams({ kind: chosen })}
        />
      }
    >
      <Gallery
        kind={kind}
        query={campaigns}
        onOpen={open}
        onStart={startFrom}
      />

      <SetupSheet
        visible={newDrip.visible}
        onClose={newDrip.close}
        onSubmit={async (setup) => {
          const campaign = await create.mutateAsync({ ...setup, kind: 'drip' });

          newDrip.close();
          open(campaign);
        }}
      />
    </Screen>
  );
}
