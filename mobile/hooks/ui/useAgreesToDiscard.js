import { useTranslation } from 'react-i18next';

import { confirm } from '../../stores/feedback';

/** Asks before what was typed is thrown away, and resolves to the answer. */
export function useAgreesToDiscard() {
  const { t } = useTranslation();

  return () =>
    confirm({
      title: t('Discard your changes?'),
      message: t('What you entered here has not been saved.'),
      confirmLabel: t('Discard'),
      cancelLabel: t('Keep editing'),
      danger: true,
    });
}
