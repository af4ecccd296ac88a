import { PLACEMENTS } from '@curbloop/domain/customers';
import { useTranslation } from 'react-i18next';

import { useFormField } from '../../hooks/ui';
import { PhotoSlot } from '../photos';
import { ChoiceCard, Field, Grid, Stack, SwitchField, TextField } from '../ui';

const ICONS = {
  curb: 'road-variant',
  driveway: 'car-outline',
  side: 'home-outline',
  alley: 'fence',
};

/** `photo` has the props of the photo's slot. */
export function PlacementFields({
  control,
  photo,
  hasHiddenGateCode,
  gateCodeAction,
}) {
  const { t } = useTranslation();
  const placement = useFormField(control, 'placement');

  return (
    <>
      <Field error={placement.error}>
        <Stack role="radiogroup" aria-label={t('Where the bins stand')}>
          <Grid minWidth={230} maxColumns={2} gap="sm">
            {Object.entries(PLACEMENTS).map(([value, { label }]) => (
              <ChoiceCard
                key={value}
                icon={ICONS[value]}
                title={t(label)}
                selected={placement.value === value}
                onPress={() => placement.onChange(value)}
              />
            ))}
          </Grid>
        </Stack>
      </Field>

      <TextField
        control={control}
        multiline
        name="placementNote"
        label={t('Note for the driver')}
        placeholder={t('Left of the garage')}
      />
      <TextField
        control={control}
        name="gateCode"
        autoComplete="off"
        label={t('Gate code')}
        placeholder={hasHiddenGateCode ? '••••' : undefined}
        trailing={gateCodeAction}
        hint={
          hasHiddenGateCode
            ? t('A code is saved. Type a new one to replace it.')
            : t('Only the office and the driver see it.')
        }
      />
      <SwitchField
        control={control}
        name="hasDog"
        icon="dog-side"
        tone="warning"
        label={t('Dog in the yard')}
      />
      <PhotoSlot {...photo} label={t('Photo of the spot')} />
    </>
  );
}
