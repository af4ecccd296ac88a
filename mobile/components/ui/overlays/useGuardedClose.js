import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../hooks/ui';

/** Closes, after asking if that would throw away what was typed. */
export function useGuardedClose(isDirty, onClose) {
  const { t } = useTranslation();
  const confirm = useConfirm();

  const agreesToDiscard = () =>
    confirm({
      title: t('Discard your changes?'),
      message: t('What you entered here has not been saved.'),
      confirmLabel: t('Discard'),
      cancelLabel: t('Keep editing'),
      danger: true,
    });

  return async () => {
    if (!isDirty || (await agreesToDiscard())) onClose();
  };
}
