import { msg } from '@curbloop/domain/language';
import { useQuery } from '@tanstack/react-query';

import { skipReasonsApi } from '../../services/api/skipReasons';
import { useAction } from '../data';

export const useSkipReasons = () =>
  useQuery({ queryKey: ['skip-reasons'], queryFn: skipReasonsApi.list });

export const useSaveSkipReasons = () =>
  useAction(skipReasonsApi.save, {
    refetch: ['skip-reasons'],
    done: msg('Skip reasons saved'),
  });
