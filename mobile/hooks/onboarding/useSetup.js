import { useTranslation } from 'react-i18next';

import { pinsApi } from '../../services/api/addressPoints';
import { customersApi } from '../../services/api/customers';
import { onboardingApi } from '../../services/api/onboarding';
import { currentPosition } from '../../services/device/currentPosition';
import { useAction, useMe } from '../data';
import { useChecklist } from './useChecklist';

const refetch = ['onboarding', 'customers', 'portal'];

export const useOwnChecklist = () => useChecklist(useMe().customerId);

export const useSaveDetails = () => useAction(customersApi.update, { refetch });

export const useRate = () => useAction(onboardingApi.rate, { refetch });

export function usePinFromHere() {
  const { t } = useTranslation();

  return useAction(
    async (customerId) => {
      const position = await currentPosition();

      if (!position) {
        throw new Error(
          t("We couldn't get your location. Place the pin on the map."),
        );
      }

      return pinsApi.move({ customerId, ...position });
    },
    { refetch },
  );
}
