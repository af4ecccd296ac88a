import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useLayout } from '../../../hooks/ui';
import { SubmitContext } from '../contexts';
import { Button } from '../controls/Button';
import { Banner } from '../display/Banner';
import { Row } from '../layout/Stack';
import { Sheet } from './Sheet';
import { useGuardedClose } from './useGuardedClose';

export function FormSheet({
  visible = true,
  onClose,
  form,
  onSubmit,
  submitLabel,
  cancelLabel,
  danger,
  dirty,
  staysOpen,
  children,
  ...sheet
}) {
  const { t } = useTranslation();
  const { isWide } = useLayout();

  const isDirty = dirty ?? form.isDirty;
  const cancel = useGuardedClose(isDirty, onClose);
  const restart = useEffectEvent(() => form.restart());
  const wasVisible = useRef(visible);

  useLayoutEffect(() => {
    if (visible && !wasVisible.current) restart();

    wasVisible.current = visible;
  }, [visible]);

  const submit = form.submit(async (values) => {
    await onSubmit(values);

    if (!staysOpen) onClose();
  });

  const footer = (
    <>
      {form.formError && <Banner tone="error" message={form.formError} />}

      <Row justify="end">
        {isWide && (
          <Button
            variant="outline"
            label={cancelLabel ?? t('Cancel')}
            onPress={cancel}
          />
        )}

        <Button
          variant={danger ? 'danger' : 'filled'}
          label={submitLabel ?? t('Save')}
          flex={!isWide}
          loading={form.isSubmitting}
          onPress={submit}
        />
      </Row>
    </>
  );

  return (
    <Sheet
      {...sheet}
      visible={visible}
      onClose={onClose}
      dirty={isDirty}
      footer={footer}
    >
      <SubmitContext value={submit}>{children}</SubmitContext>
    </Sheet>
  );
}
