import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '../../components/ui';
import { hasStopsLeft } from '../../hooks/routes';

export function DayMenu({ date, day, board }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const opens = (sheet) => () => board.showSheet(sheet);

  const actions = [
    {
      label: t('Open the calendar'),
      hint: t('See the coming weeks, or move this day'),
      icon: 'calendar-month-outline',
      onPress: () => navigation.navigate('Calendar', { date }),
    },
    board.groups.length > 0 && {
      label: t('Who is driving'),
      icon: 'steering',
      onPress: opens('crew'),
    },
    board.groups.length > 0 && {
      label: t('Pins to fix'),
      icon: 'map-marker-question-outline',
      onPress: opens('pins'),
    },
    board.groups.some(hasStopsLeft) && {
      label: t("Message the day's customers"),
      icon: 'message-text-outline',
      onPress: () => board.showSheet('message', { date }),
    },
    day?.routes.some(({ stops }) => stops.length > 0) && {
      label: t('Print every route sheet'),
      icon: 'printer-outline',
      onPress: opens('print'),
    },
    day && {
      label: t('Route settings'),
      icon: 'cog-outline',
      onPress: opens('settings'),
    },
  ];

  return <ActionMenu title={t('Routes')} actions={actions} />;
}
