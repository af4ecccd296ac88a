import { useTranslation } from 'react-i18next';

import { ShowMore } from '../../components/lists';
import { Chips, IconButton, QueryState, Screen } from '../../components/ui';
import { useCampaigns, useCreateCampaign } from '../../hooks/campaigns';
import { useDisclosure } from '../../hooks/ui';
import { DripGallery } from './drips/DripGallery';
import { SetupSheet } from './drips/SetupSheet';
import { newPostcard, PostcardGallery } from './postcards/PostcardGallery';

export function Campaigns({ route, navigation }) {
  const { t } = useTranslation();
  const isPostcards = route.params?.kind === 'postcard';
  const kind = isPostcards ? 'postcard' : 'drip';

  const campaigns = useCampaigns(kind);
  const create = useCreateCampaign();
  const newDrip = useDisclosure();

  const open = ({ id }) => navigation.navigate('Campaign', { id });
  const startFrom = (draft) =>
    !create.isPending && create.mutate(draft, { onSuccess: open });

  const Gallery = isPostcards ? PostcardGallery : DripGallery;

  return (
    <Screen
      title={t('Campaigns')}
      width="wide"
      onRefresh={campaigns.refetch}
      actions={
        <IconButton
          icon="plus"
          label={isPostcards ? t('New postcard') : t('New drip')}
          loading={create.isPending}
          onPress={
            isPostcards
              ? () => startFrom(newPostcard('spotlight', t))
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
      <QueryState query={campaigns}>
        {() => (
          <Gallery
            campaigns={campaigns.items}
            onOpen={open}
            onStart={startFrom}
          >
            <ShowMore query={campaigns} />
          </Gallery>
        )}
      </QueryState>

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
