import { completeInput } from '@curbloop/domain/schemas/schedule';
import { useTranslation } from 'react-i18next';

import { PhotoSlot } from '../../../components/photos';
import { Field, FormSheet, Row } from '../../../components/ui';
import { useFormat } from '../../../hooks/data';
import { usePhotoUpload } from '../../../hooks/files';
import { useCompleteJob } from '../../../hooks/schedule';
import { useFormField, useZodForm } from '../../../hooks/ui';

function Slot({ field: { value, onChange }, ...slot }) {
  const upload = usePhotoUpload();

  return (
    <PhotoSlot
      flex
      source="library"
      uri={value.length > 0 ? upload.data?.url : undefined}
      loading={upload.isPending}
      onPhoto={(photo) =>
        upload.mutate(photo, { onSuccess: ({ path }) => onChange([path]) })
      }
      onRemove={() => onChange([])}
      {...slot}
    />
  );
}

export function CompleteSheet({ job, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const complete = useCompleteJob();

  const form = useZodForm(completeInput, {
    beforePhotoPaths: [],
    photoPaths: [],
  });
  const before = useFormField(form.control, 'beforePhotoPaths');
  const after = useFormField(form.control, 'photoPaths');

  const hint = job.amountCents
    ? t(
        'One photo is enough. The customer gets it, and is billed {{amount}}.',
        {
          amount: format.money(job.amountCents),
        },
      )
    : t('One photo is enough. The customer gets it.');

  return (
    <FormSheet
      title={t('Complete this visit')}
      subtitle={job.customer.name}
      form={form}
      submitLabel={t('Complete')}
      onSubmit={(photos) => complete.mutateAsync({ id: job.id, ...photos })}
      onClose={onClose}
    >
      <Field hint={hint} error={before.value.length === 0 && after.error}>
        <Row align="stretch">
          <Slot label={t('Before')} field={before} />
          <Slot label={t('After')} field={after} />
        </Row>
      </Field>
    </FormSheet>
  );
}
