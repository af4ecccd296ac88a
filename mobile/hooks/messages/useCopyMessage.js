import { useTranslation } from 'react-i18next';

import { copyText } from '../../services/device/clipboard';
import { toast } from '../../stores/feedback';

export function useCopyMessage() {
  const { t } = useTranslation();

  return async ({ text }) => {
    if (await copyText(text)) toast.success(t('Copied'));
    else toast.error(t('Something went wrong'));
  };
}
