import { describeSkipReason } from '@curbloop/domain/schedule/jobs';
import { skipInput } from '@curbloop/domain/schemas/schedule';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useZodForm } from '../../hooks/ui';
import { PhotoSlot } from '../photos';
import { ChipsField, FormSheet, TextField } from '../ui';

const schema = skipInput.pick({ reason: true, note: true });

export function SkipStopSheet({ stop, reasons, onSkip, onClose }) {
  const { t } = useTranslation();
  const [photo, setPhoto] = useState(null);
  const form = useZodForm(schema, { reason: '', note: '' });
  const { control } = form;

  const chosen = useWatch({ control, name: 'reason' });
  const needsPhoto = reasons.some(
    ({ label, photoRequired }) => label === chosen && photoRequired,
  );

  function skip(values) {
    if (needsPhoto && !photo) throw new Error(t('Add a photo'));

    return onSkip({ ...values, photo });
  }

  return (
    <FormSheet
      title={t('Skip {{address}}', { address: stop.streetLine })}
      subtitle={t('The customer gets the reason and the photo.')}
      submitLabel={t('Skip this stop')}
      form={form}
      dirty={Boolean(photo || form.formState.dirtyFields.note)}
      onSubmit={skip}
      onClose={onClose}
    >
      <ChipsField
        control={control}
        name="reason"
        label={t('Reason')}
        options={reasons.map(({ label }) => ({
          value: label,
          label: describeSkipReason(label, t),
        }))}
      />
      <TextField
        control={control}
        name="note"
        label={t('Note for the office')}
      />
      <PhotoSlot
        label={needsPhoto ? t('Photo (required)') : t('Photo (optional)')}
        uri={photo?.uri}
        invalid={needsPhoto && Boolean(form.formError)}
        onPhoto={setPhoto}
        onRemove={() => setPhoto(null)}
      />
    </FormSheet>
  );
}
