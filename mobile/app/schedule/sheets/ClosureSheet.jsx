import { closureInput } from '@curbloop/domain/schemas/schedule';
import { useTranslation } from 'react-i18next';

import { CLOSURE_KINDS, VisitsPreview } from '../../../components/schedule';
import {
  ChoiceCard,
  DateField,
  FormSheet,
  Grid,
  TextField,
} from '../../../components/ui';
import { useZones } from '../../../hooks/catalog';
import { useToday } from '../../../hooks/data';
import { useAddClosure, useClosurePreview } from '../../../hooks/schedule';
import { useFormField, useZodForm } from '../../../hooks/ui';
import { ZonesField } from './ZonesField';

export function ClosureSheet({ date, onClose }) {
  const { t } = useTranslation();
  const today = useToday();
  const zones = useZones({ archived: false });
  const add = useAddClosure();

  const form = useZodForm(closureInput, {
    name: '',
    kind: 'late',
    fromDate: date > today ? date : null,
    toDate: null,
    zoneIds: [],
  });
  const { control } = form;
  const kind = useFormField(control, 'kind');
  const preview = useClosurePreview(form);

  return (
    <FormSheet
      title={t('Add a closure')}
      form={form}
      submitLabel={t('Add and notify')}
      onSubmit={add.mutateAsync}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t('Name')}
        placeholder={t('Thanksgiving')}
      />

      {Object.entries(CLOSURE_KINDS).map(
        ([value, { label, hint, icon, tone }]) => (
          <ChoiceCard
            key={value}
            icon={icon}
            tone={tone}
            title={t(label)}
            hint={t(hint)}
            selected={kind.value === value}
            onPress={() => kind.onChange(value)}
          />
        ),
      )}

      <Grid maxColumns={2}>
        <DateField
          control={control}
          name="fromDate"
          label={t('First day')}
          min={today}
        />
        <DateField
          control={control}
          name="toDate"
          label={t('Last day')}
          min={today}
        />
      </Grid>

      <ZonesField control={control} zones={zones.data?.items ?? []} />
      <VisitsPreview query={preview} />
    </FormSheet>
  );
}
