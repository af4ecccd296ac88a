import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui';

/** A phone's own print dialog shows the pages. */
export function PrintPreview() {
  const { t } = useTranslation();

  return (
    <EmptyState
      compact
      icon="file-document-check-outline"
      title={t('Ready to print')}
      message={t(
        'Print shows each page first. Save PDF lets you keep or send it.',
      )}
    />
  );
}
