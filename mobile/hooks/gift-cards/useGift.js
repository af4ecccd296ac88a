import { useQuery } from '@tanstack/react-query';

import { giftCardsApi } from '../../services/api/giftCards';

/** What the code in a card's link is worth. The public page uses only this. */
export const useGift = ({ slug, code }) =>
  useQuery({
    queryKey: ['public', 'gift-card', slug, code],
    queryFn: () => giftCardsApi.lookUp({ slug, code }),
  });
