import { msg } from '@curbloop/domain/language';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { customersApi } from '../../services/api/customers';
import { useAction, usePagedQuery } from '../data';
import { useDebounced } from '../ui';

const CHECK_DELAY_MS = 300;

export const useCustomers = (filters) =>
  usePagedQuery(
    ['customers', 'list', filters],
    (page) => customersApi.list({ ...filters, ...page }),
    { placeholderData: keepPreviousData },
  );

export const useCustomer = (id) =>
  useQuery({
    queryKey: ['customers', id],
    queryFn: () => customersApi.get(id),
    enabled: Boolean(id),
  });

export const useCustomerActivity = (id) =>
  usePagedQuery(['customers', id, 'activity'], (page) =>
    customersApi.activity(id, page),
  );

/** How many customers are served on each plan and in each zone. */
export const useCustomerCounts = () =>
  useQuery({ queryKey: ['customers', 'counts'], queryFn: customersApi.counts });

/** The zones and likely duplicates for what a form holds so far. */
export function useCustomerCheck({ address, email, phone }, exceptId) {
  const typed = {
    address: useDebounced(address, CHECK_DELAY_MS),
    email: useDebounced(email, CHECK_DELAY_MS),
    phone: useDebounced(phone, CHECK_DELAY_MS),
  };
  const isStarted = Object.values(typed).some(Boolean);

  const check = useQuery({
    queryKey: ['customer-checks', typed, exceptId],
    queryFn: () => customersApi.check({ ...typed, exceptId }),
    enabled: isStarted,
    gcTime: 0,
    placeholderData: keepPreviousData,
  });

  return isStarted ? check.data : undefined;
}

export function useAddCustomer() {
  const { t } = useTranslation();

  return useAction(customersApi.create, {
    refetch: ['customers', 'jobs'],
    done: ({ name, status }) =>
      status === 'waitlist'
        ? t('{{name}} is on the waitlist', { name })
        : t('{{name}} was added', { name }),
  });
}

export const useUpdateCustomer = () =>
  useAction(customersApi.update, {
    refetch: ['customers', 'jobs'],
    done: msg('Changes saved'),
  });

export const useEraseCustomer = () =>
  useAction(customersApi.erase, {
    refetch: ['customers'],
    done: msg('Customer deleted'),
  });
