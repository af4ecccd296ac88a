import { msg } from '@curbloop/domain/language';
import { priceChangeInput } from '@curbloop/domain/schemas/schedule';

import { priceChangesApi } from '../../services/api/priceChanges';
import { usePagedQuery } from '../data';
import { usePreview } from '../forms';
import { useScheduleAction } from './useScheduleAction';

export const usePriceChanges = () =>
  usePagedQuery(['price-changes'], priceChangesApi.list);

export const usePriceChangePreview = (form) =>
  usePreview('price-change', priceChangesApi.preview, priceChangeInput, form);

export const useAnnouncePriceChange = () =>
  useScheduleAction(priceChangesApi.announce, msg('The notice is on its way'));

export const useWithdrawPriceChange = () =>
  useScheduleAction(priceChangesApi.withdraw, msg('Price change called off'));
