import { useTranslation } from 'react-i18next';

import { copyText } from '../../services/device/clipboard';
import { toast } from '../../stores/feedback';

export function useCopyLink() {
  const { t } = useTranslation();

  return async (url) => {
    if (await copyText(url)) {
      toast.success(t('Link copied'));
    } else {
      toast.error(
        t("We couldn't copy the link. Select it and copy it yourself."),
      );
    }
  };
}
