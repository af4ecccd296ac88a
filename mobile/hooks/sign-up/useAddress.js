import { isUsableFix } from '@curbloop/domain/places/pins';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { currentPosition } from '../../services/device/currentPosition';
import { queryClient } from '../../services/queryClient';
import { useAction } from '../data';
import { useDebounced } from '../ui';
import { typedAddress } from './draft';

export function useAddress({ draft, change, asking, advance }) {
  const { t } = useTranslation();
  const q = useDebounced(draft.street);
  const postcode = /^\s*(\d{5})/.exec(draft.postcode)?.[1];

  const { data } = useQuery({
    ...asking('addresses', { q, postcode }),
    enabled: Boolean(q || postcode),
    placeholderData: keepPreviousData,
  });

  const suggestions = (draft.street && data?.suggestions) || [];
  const isComplete = suggestions.some(
    (each) => each.street === draft.street && each.postcode === postcode,
  );

  const locate = useAction(async () => {
    const position = await currentPosition();

    if (!position || !isUsableFix(position)) {
      throw new Error(
        t("We couldn't get an exact location. Your address is enough to book."),
      );
    }

    change({ position });
  });

  async function submit() {
    await queryClient.fetchQuery(asking('checkAddress', typedAddress(draft)));

    advance();
  }

  return {
    town: postcode && data?.town,
    zones: (postcode && data?.zones) || [],
    suggestions: isComplete ? [] : suggestions,
    locate,
    submit,
  };
}
