import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { ScreenFrameContext } from '../contexts';

/** While there is an `onBack`, Android's Back calls it instead of leaving. */
export function useSystemBack(onBack) {
  const { isFocused } = use(ScreenFrameContext);
  const isTaken = Platform.OS === 'android' && isFocused && Boolean(onBack);
  const goBack = useEffectEvent(() => onBack());

  useEffect(() => {
    if (!isTaken) return undefined;

    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();

      return true;
    });

    return () => listener.remove();
  }, [isTaken]);
}
