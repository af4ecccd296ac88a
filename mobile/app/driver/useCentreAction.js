import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOwnRoute, useShift } from '../../hooks/driver';
import { useShiftAction } from './ShiftButton';

/** The raised button starts the shift, leads to each stop, and ends the shift. */
export function useCentreAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shift } = useShift();
  const day = useOwnRoute();
  const shiftAction = useShiftAction(day);
  const { nextStop } = day.progress;

  if (!shift || !nextStop) return shiftAction;

  return {
    label: t('Next stop'),
    icon: 'navigation-variant',
    onPress: () => navigation.navigate('Stop', { id: nextStop.id }),
  };
}
