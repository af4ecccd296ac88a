import { useTranslation } from 'react-i18next';

import { LANGUAGE_OPTIONS } from '../../localization';
import { usePreferences } from '../../stores/preferences';

/** The props of a control that chooses this device's language. */
export function useLanguageChoice() {
  const { t, i18n } = useTranslation();
  const onChange = usePreferences((preferences) => preferences.setLanguage);

  return {
    label: t('Language'),
    options: LANGUAGE_OPTIONS,
    value: i18n.language,
    onChange,
  };
}
