import { useTranslation } from 'react-i18next';

const useNoBadge = () => 0;

/** What a tab, a sidebar item or a menu row needs to lead to a screen. */
export function useScreenLink(screen, navigation) {
  const { t } = useTranslation();
  const { name, tab, menu, useBadge = useNoBadge } = screen;
  const { label, icon, activeIcon = icon } = tab ?? menu;

  return {
    label: t(label),
    icon,
    activeIcon,
    badge: useBadge() ?? 0,
    onPress: () => navigation.navigate(name),
  };
}
