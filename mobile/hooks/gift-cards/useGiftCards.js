import { msg } from '@curbloop/domain/language';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { giftCardsApi } from '../../services/api/giftCards';
import { useMoneyAction } from '../billing';
import { useAction, useFormat, usePagedQuery } from '../data';

export const useGiftCardAction = (send, options) =>
  useAction(send, { refetch: ['gift-cards', 'gift-card-batches'], ...options });

export const useGiftCards = (filter) =>
  usePagedQuery(
    ['gift-cards', 'list', filter],
    (page) => giftCardsApi.list({ ...filter, ...page }),
    { placeholderData: keepPreviousData },
  );

export const useGiftCardSummary = () =>
  useQuery({
    queryKey: ['gift-cards', 'summary'],
    queryFn: giftCardsApi.summary,
  });

export const useGiftCard = (id) =>
  useQuery({
    queryKey: ['gift-cards', id],
    queryFn: () => giftCardsApi.get(id),
  });

export const useIssueGiftCard = (options) =>
  useGiftCardAction(giftCardsApi.issue, {
    ...options,
    done: msg('Gift card issued'),
  });

export const useActivateGiftCard = () =>
  useGiftCardAction(giftCardsApi.activate, {
    done: msg('The card is ready to use'),
  });

export const useResendGiftCard = (id) =>
  useGiftCardAction((address) => giftCardsApi.resend(id, address), {
    done: msg('The email is on its way'),
  });

export const useVoidGiftCard = (id) =>
  useGiftCardAction((reason) => giftCardsApi.void(id, reason), {
    done: msg('The gift card is void'),
  });

/** Says where the money went: onto what was owed, into the wallet, or both. */
export function useRedeemGiftCard() {
  const { t } = useTranslation();
  const format = useFormat();

  function done({ initialCents, balanceCents }) {
    const paidCents = initialCents - balanceCents;
    const left = format.money(balanceCents);

    return paidCents === 0
      ? t('{{left}} of gift money added', { left })
      : t('{{paid}} went toward what was owed, and {{left}} is left', {
          paid: format.money(paidCents),
          left,
        });
  }

  return useMoneyAction(giftCardsApi.redeem, { done });
}
