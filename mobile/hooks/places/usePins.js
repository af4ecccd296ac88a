import { msg } from '@curbloop/domain/language';

import { pinsApi } from '../../services/api/addressPoints';
import { useAction, usePagedQuery } from '../data';

export const useApproximatePins = () =>
  usePagedQuery(['customers', 'approximate-pins'], (page) =>
    pinsApi.approximate({ ...page, limit: 20 }),
  );

export const useMovePin = () =>
  useAction(pinsApi.move, {
    refetch: ['customers', 'routes', 'onboarding', 'portal'],
    done: msg('Pin saved'),
  });
