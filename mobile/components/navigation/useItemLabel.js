import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

/** Tells screen readers an item's name, its count, and whether it is open. */
export function useItemLabel({ label, badge, active }) {
  const { t } = useTranslation();

  return {
    'aria-label':
      badge > 0
        ? t('{{label}}, {{number}} new', { label, number: badge })
        : label,
    ...Platform.select({
      web: { 'aria-current': active ? 'page' : undefined },
      default: { 'aria-selected': active },
    }),
  };
}
