import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '../../components/ui';

export function DayMenu({ day, board }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const opens = (sheet) => () => board.showSheet(sheet);

  const actions = [
    {
      label: t('Open the calendar'),
      icon: 'calendar-month-outline',
      onPress: () => navigation.navigate('Calendar'),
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
