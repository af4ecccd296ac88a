import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { confirm } from '../../stores/feedback';

/** Asks before Back throws away what was typed on a screen. */
export function useLeaveGuard(hasUnsavedChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const agreed = await confirm({
      title: t('Discard your changes?'),
      confirmLabel: t('Discard'),
      cancelLabel: t('Keep editing'),
      danger: true,
    });

    if (agreed) navigation.dispatch(data.action);
  });
}
