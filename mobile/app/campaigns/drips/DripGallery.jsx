import { draftFrom, READY_MADE } from '@curbloop/domain/campaigns/ready-made';
import { useTranslation } from 'react-i18next';

import { DripCard, TRIGGER_LOOKS } from '../../../components/campaigns';
import {
  EmptyState,
  Grid,
  Icon,
  ListRow,
  Section,
} from '../../../components/ui';

export function DripGallery({ campaigns, onOpen, onStart, children }) {
  const { t } = useTranslation();

  return (
    <>
      {campaigns.length === 0 ? (
        <EmptyState
          compact
          icon="email-fast-outline"
          title={t('Follow up without lifting a finger')}
          message={t(
            'A drip sends your emails and texts, days apart, when someone signs up, cancels or joins the waitlist.',
          )}
        />
      ) : (
        <Grid minWidth={340} maxColumns={2}>
          {campaigns.map((campaign) => (
            <DripCard
              key={campaign.id}
              campaign={campaign}
              onPress={() => onOpen(campaign)}
            />
          ))}
        </Grid>
      )}

      {children}

      <Section
        title={t('Start from a ready-made draft')}
        hint={t('Nothing is sent until you start it.')}
      >
        <Grid minWidth={340} maxColumns={2}>
          {Object.values(READY_MADE).map((draft) => (
            <ListRow
              key={draft.name}
              card
              {...TRIGGER_LOOKS[draft.trigger]}
              title={t(draft.name)}
              hint={t(draft.hint)}
              trailing={<Icon name="plus" tone="brand" />}
              onPress={() => onStart(draftFrom(draft, t))}
            />
          ))}
        </Grid>
      </Section>
    </>
  );
}
