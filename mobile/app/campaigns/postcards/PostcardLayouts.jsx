import { LAYOUTS, startingDesign } from '@curbloop/domain/campaigns/postcards';
import { useTranslation } from 'react-i18next';

import { PostcardFace } from '../../../components/campaigns';
import { Grid, Section, Stack, Text, Touchable } from '../../../components/ui';
import { usePostcardArt } from '../../../hooks/campaigns';
import { useLayout } from '../../../hooks/ui';

export const newPostcard = (layout, { t, language }) => ({
  kind: 'postcard',
  name: t(LAYOUTS[layout].label),
  design: startingDesign(layout, t, language),
});

export function PostcardLayouts({ onStart }) {
  const { t, i18n } = useTranslation();
  const { isWide } = useLayout();
  const { draw } = usePostcardArt({ language: i18n.language });
  const drafts = Object.keys(LAYOUTS).map((layout) =>
    newPostcard(layout, i18n),
  );

  return (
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
  );
}
