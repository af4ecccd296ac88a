import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui';
import { useShift } from '../../hooks/driver';

/** Start shift or End shift. Ending a day that had work opens its summary. */
export function useShiftAction({ route, progress, isLater }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shift, start, end } = useShift();

  async function finish() {
    const hasEnded = await end(isLater ? 0 : progress.left);

    if (hasEnded && progress.left < progress.total) {
      navigation.navigate('Finished', { date: route.date });
    }
  }

  return shift
    ? { label: t('End shift'), icon: 'stop', onPress: finish }
    : { label: t('Start shift'), icon: 'play', onPress: start };
}

export function ShiftButton({ day, ...button }) {
  return <Button {...useShiftAction(day)} {...button} />;
}
