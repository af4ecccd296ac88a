import { msg } from '@curbloop/domain/language';
import { giftCardSheets } from '@curbloop/domain/rewards/gift-card-sheets';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { giftCardsApi } from '../../services/api/giftCards';
import { useFormat, useMe, usePagedQuery } from '../data';
import { useInlineImage } from '../files';
import { useGiftCardAction } from './useGiftCards';

export const useBatches = () =>
  usePagedQuery(['gift-card-batches', 'list'], giftCardsApi.listBatches);

export const useBatch = (id) =>
  useQuery({
    queryKey: ['gift-card-batches', id],
    queryFn: () => giftCardsApi.getBatch(id),
  });

export const useIssueBatch = (options) =>
  useGiftCardAction(giftCardsApi.issueBatch, options);

export const useVoidBatch = (id) =>
  useGiftCardAction((reason) => giftCardsApi.voidBatch(id, reason), {
    done: msg('The cards are void'),
  });

const nextTurn = () => new Promise((resolve) => setTimeout(resolve));

/** Cards as pages to print, once they and the company's logo are there. */
export function useCardSheets(cards) {
  const { t } = useTranslation();
  const format = useFormat();
  const { company, appUrl } = useMe();
  const { data: logo, isLoading } = useInlineImage(company.logoUrl);
  const [html, setHtml] = useState(null);

  useEffect(() => {
    let isCurrent = true;

    if (cards && !isLoading) {
      const batch = { cards, company, logo, appUrl };

      giftCardSheets(batch, { t, format }, nextTurn).then(
        (pages) => isCurrent && setHtml(pages),
      );
    }

    return () => {
      isCurrent = false;
      setHtml(null);
    };
  }, [cards, isLoading, company, logo, appUrl, t, format]);

  return html;
}
