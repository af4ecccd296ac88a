import { LETTER } from '@curbloop/domain/paper';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useLayout, useToast } from '../../hooks/ui';
import { printHtml, savePdf } from '../../services/device/print';
import { Button, ErrorState, Row, Sheet, Skeleton } from '../ui';
import { PrintPreview } from './PrintPreview';

// A browser prints and saves from the same dialog.
const IS_WEB = Platform.OS === 'web';

export function PrintSheet({
  title,
  html,
  page = LETTER,
  fileName = title,
  error,
  onRetry,
  children,
  ...sheet
}) {
  const { t } = useTranslation();
  const toast = useToast();
  const { isWide } = useLayout();
  const [running, setRunning] = useState(null);

  const buttonFor = (name, send) => ({
    flex: !isWide,
    disabled: !html || running !== null,
    loading: running === name,

    async onPress() {
      setRunning(name);
      await send({ html, page, fileName }).catch(() =>
        toast.error(t("We couldn't prepare the document. Try again.")),
      );
      setRunning(null);
    },
  });

  const footer = (
    <Row justify="end">
      {!IS_WEB && (
        <Button
          variant="outline"
          icon="tray-arrow-down"
          label={t('Save PDF')}
          {...buttonFor('save', savePdf)}
        />
      )}

      <Button
        icon="printer-outline"
        label={IS_WEB ? t('Print or save PDF') : t('Print')}
        {...buttonFor('print', printHtml)}
      />
    </Row>
  );

  const standIn = error ? (
    <ErrorState compact error={error} onRetry={onRetry} />
  ) : (
    <Skeleton height={180} />
  );

  return (
    <Sheet
      {...sheet}
      title={title}
      size="large"
      scroll={!IS_WEB}
      footer={footer}
    >
      {children}

      {html ? <PrintPreview title={title} html={html} page={page} /> : standIn}
    </Sheet>
  );
}
