import { msg } from '@curbloop/domain/language';

import { deliveriesApi } from '../../services/api/deliveries';
import { useAction, usePagedQuery } from '../data';

const refetch = ['deliveries'];

export const useFailedDeliveries = () =>
  usePagedQuery(['deliveries', 'failed'], deliveriesApi.listFailed, {
    // What is held up changes with every try, and no event tells of that.
    refetchInterval: 30_000,
  });

export const useRetryDelivery = () =>
  useAction(deliveriesApi.retry, { refetch, done: msg('Trying again') });

/** Takes ids, or nothing for all of them. */
export const useDismissDeliveries = () =>
  useAction(deliveriesApi.dismiss, { refetch });
