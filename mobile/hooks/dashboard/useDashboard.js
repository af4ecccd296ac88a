import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { reportsApi } from '../../services/api/reports';
import { useToday } from '../data';

/** Nearly every change makes it stale, so it keeps up only while it shows. */
export const useDashboard = () =>
  useQuery({
    queryKey: ['dashboard', useToday()],
    queryFn: reportsApi.dashboard,
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  });
