import { useTranslation } from 'react-i18next';

import { pickDocument } from '../../services/device/documents';
import { useToast } from '../ui';

/**
 * Gives a function that asks for a file, and gives null for one that is too
 * large to send. Any type may be picked: systems disagree on what a CSV is.
 */
export function usePickFile({ megabytes }) {
  const { t } = useTranslation();
  const toast = useToast();

  return async () => {
    const file = await pickDocument();

    if (!(file?.size > megabytes * 2 ** 20)) return file;

    toast.error(
      t('This file is over the limit of {{megabytes}} MB', { megabytes }),
    );

    return null;
  };
}
