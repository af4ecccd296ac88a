import { addressedTo } from '@curbloop/domain/campaigns/postcard/address';
import { LONGEST } from '@curbloop/domain/campaigns/postcards';
import { hexColor } from '@curbloop/domain/schemas/campaigns';
import { useCallback, useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  LayoutChoice,
  PostcardFace,
  SchemeChoice,
} from '../../../components/campaigns';
import {
  Card,
  ChipsField,
  Columns,
  Row,
  Stack,
  Text,
  TextField,
} from '../../../components/ui';
import { usePostcardArt } from '../../../hooks/campaigns';
import { LANGUAGE_OPTIONS } from '../../../localization';
import { PictureFields } from './PictureFields';

const SAMPLE_HOME = {
  name: 'Alex Rivera',
  streetLine: '418 Maple Ave',
  townLine: 'Atlanta GA 30301',
};

/** The form as it stands. A half-typed color shows as the saved one. */
function useLiveDesign(control, saved) {
  const typed = useWatch({ control });

  return useMemo(
    () => ({
      ...typed,
      color: hexColor.safeParse(typed.color).data ?? saved.color,
      accent: hexColor.safeParse(typed.accent).data ?? saved.accent,
    }),
    [typed, saved],
  );
}

export function Designer({ campaign, form, upload }) {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const design = useLiveDesign(control, campaign.design);
  const settledDesign = useDeferredValue(design);

  const photoUrl =
    design.photoPath &&
    (design.photoPath === upload.data?.path
      ? upload.data.url
      : campaign.photoUrl);
  const { draw } = usePostcardArt({ language: design.language, photoUrl });
  const { front, back } = draw(design);

  const change = useCallback(
    (changes) =>
      Object.entries(changes).forEach(([name, value]) =>
        setValue(name, value, { shouldDirty: true, shouldValidate: true }),
      ),
    [setValue],
  );

  const wording = (name) => ({ control, name, maxLength: LONGEST[name] });

  return (
    <>
      <Card title={t('Front')}>
        <Columns weights={[7, 5]} gap="xxl">
          <Stack>
            <PostcardFace drawing={front} label={t('Front of the postcard')} />
            <LayoutChoice
              design={settledDesign}
              draw={draw}
              onChange={change}
            />
          </Stack>

          <Stack>
            <TextField {...wording('headline')} label={t('Headline')} />
            <TextField {...wording('offer')} label={t('Offer')} />
            <ChipsField
              control={control}
              name="language"
              label={t('Language')}
              hint={t('Of the lines that are written for you.')}
              options={LANGUAGE_OPTIONS}
            />
            <SchemeChoice design={design} onChange={change} />

            <Row align="start">
              <TextField
                control={control}
                name="color"
                kind="code"
                label={t('Main color')}
                flex
              />
              <TextField
                control={control}
                name="accent"
                kind="code"
                label={t('Accent color')}
                flex
              />
            </Row>

            <PictureFields
              control={control}
              hasPhoto={Boolean(design.photoPath)}
              upload={upload}
              onPhoto={(photoPath) => change({ photoPath })}
            />
          </Stack>
        </Columns>
      </Card>

      <Card title={t('Back of the card')}>
        <Columns weights={[7, 5]} gap="xxl">
          <PostcardFace
            drawing={addressedTo(SAMPLE_HOME, back)}
            label={t('Back of the postcard')}
          />

          <Stack>
            <TextField {...wording('backHeadline')} label={t('Heading')} />
            <TextField
              {...wording('message')}
              label={t('Message')}
              multiline
              rows={6}
            />
            <Text variant="caption" tone="muted">
              {t(
                "Each batch gets its own QR code, so you can see who signed up from it. The strip along the bottom stays clear for the post office's barcode.",
              )}
            </Text>
          </Stack>
        </Columns>
      </Card>
    </>
  );
}
