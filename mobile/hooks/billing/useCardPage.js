import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { cardReturnPath, visitCardPage } from '../../services/device/cardPage';
import { useAction } from '../data';

/**
 * An action that takes someone to the processor's card page, which
 * `start({ returnPath })` asks for. `onReturn(cardSetupId)` follows, whether or
 * not they saved a card: in a browser, once this screen has loaded again. Use
 * it once on a screen.
 */
export function useCardPage({ start, onReturn }) {
  const navigation = useNavigation();
  const returnedId = useRoute().params?.cardSetupId;

  const takeUp = useEffectEvent((id) => {
    navigation.setParams({ cardSetupId: undefined });
    onReturn(id);
  });

  useEffect(() => {
    if (returnedId) takeUp(returnedId);
  }, [returnedId]);

  return useAction(async () => {
    const { id, url } = await start({ returnPath: cardReturnPath() });

    await visitCardPage(url);

    onReturn(id);
  });
}
