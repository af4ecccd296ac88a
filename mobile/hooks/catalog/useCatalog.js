import { msg } from '@curbloop/domain/language';
import { useQuery } from '@tanstack/react-query';

import { companyApi } from '../../services/api/company';
import { plansApi } from '../../services/api/plans';
import { zonesApi } from '../../services/api/zones';
import { useAction } from '../data';

/** Archived plans are included, unless the filters are `{ archived: false }`. */
export const usePlans = (filters = {}) =>
  useQuery({
    queryKey: ['plans', filters],
    queryFn: () => plansApi.list(filters),
  });

export const useZones = (filters = {}) =>
  useQuery({
    queryKey: ['zones', filters],
    queryFn: () => zonesApi.list(filters),
  });

export const useSavePlan = () =>
  useAction(plansApi.save, {
    refetch: ['plans', 'dashboard'],
    done: msg('Plan saved'),
  });

export const useSaveZone = () =>
  useAction(zonesApi.save, {
    refetch: ['zones', 'customers'],
    done: msg('Zone saved'),
  });

export const useSaveDepot = () =>
  useAction((depot) => companyApi.update({ depot }), {
    refetch: ['me', 'routes'],
    done: msg('Depot saved'),
  });
