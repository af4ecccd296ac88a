import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useAgreesToDiscard } from '../ui';

/** Asks before Back throws away what was typed on a screen. */
export function useLeaveGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const agreesToDiscard = useAgreesToDiscard();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await agreesToDiscard()) navigation.dispatch(data.action);
  });
}
