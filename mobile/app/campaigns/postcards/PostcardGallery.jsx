import { LAYOUTS, startingDesign } from '@curbloop/domain/campaigns/postcards';
import { useTranslation } from 'react-i18next';

import { PostcardCard, PostcardFace } from '../../../components/campaigns';
import {
  EmptyState,
  Grid,
  Section,
  Stack,
  Text,
  Touchable,
} from '../../../components/ui';
import { usePostcardArt } from '../../../hooks/campaigns';
import { useLayout } from '../../../hooks/ui';

export const newPostcard = (layout, t) => ({
  kind: 'postcard',
  name: t(LAYOUTS[layout].label),
  design: startingDesign(layout, t),
});

export function PostcardGallery({ campaigns, onOpen, onStart, children }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { draw } = usePostcardArt();
  const drafts = Object.keys(LAYOUTS).map((layout) => newPostcard(layout, t));

  return (
    <>
      {campaigns.length === 0 ? (
        <EmptyState
          compact
          icon="mailbox-outline"
          title={t('Fill the streets you already drive')}
          message={t(
            "Design a card, mail it to your customers' neighbors, and see who signs up from it.",
          )}
        />
      ) : (
        <Grid minWidth={290} maxColumns={3}>
          {campaigns.map((campaign) => (
            <SavedPostcard
              key={campaign.id}
              campaign={campaign}
              onPress={() => onOpen(campaign)}
            />
          ))}
        </Grid>
      )}

      {children}

      <Section
        title={t('Start from a layout')}
        hint={t('Then add your own words, colors, logo and photo.')}
      >
        <Grid columns={isWide ? 4 : 2}>
          {drafts.map((draft) => (
            <Touchable
              key={draft.design.layout}
              feedback="shrink"
              onPress={() => onStart(draft)}
            >
              <Stack gap="xs">
                <PostcardFace drawing={draw(draft.design).front} />
                <Text variant="label">{draft.name}</Text>
              </Stack>
            </Touchable>
          ))}
        </Grid>
      </Section>
    </>
  );
}

function SavedPostcard({ campaign, onPress }) {
  const { draw } = usePostcardArt({ photoUrl: campaign.photoUrl });

  return (
    <PostcardCard
      campaign={campaign}
      front={draw(campaign.design).front}
      onPress={onPress}
    />
  );
}
