import { draftFrom, READY_MADE } from '@curbloop/domain/campaigns/ready-made';
import { useTranslation } from 'react-i18next';

import { TRIGGER_LOOKS } from '../../../components/campaigns';
import { Grid, Icon, ListRow, Section } from '../../../components/ui';

export function ReadyMadeDrips({ onStart }) {
  const { t } = useTranslation();

  return (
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
  );
}
