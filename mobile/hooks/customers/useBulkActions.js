import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { customersApi } from '../../services/api/customers';
import { useAction, useToday } from '../data';
import { useDownload } from '../files';

/** The names of the company's tags, the most used first. */
export function useTagNames() {
  const tags = useQuery({
    queryKey: ['customers', 'tags'],
    queryFn: customersApi.tags,
  });

  return tags.data?.items.map(({ name }) => name) ?? [];
}

export function useChangeTags() {
  const { t } = useTranslation();

  return useAction(customersApi.changeTags, {
    refetch: ['customers'],
    done: ({ updated }) =>
      t('Tags changed for {{count}} customers', {
        count: updated,
        defaultValue_one: 'Tags changed for {{count}} customer',
      }),
  });
}

export const useExportCustomers = () =>
  useDownload(customersApi.export, {
    name: `customers-${useToday()}.csv`,
    type: 'text/csv',
  });
