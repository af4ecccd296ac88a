import { msg } from '@curbloop/domain/language';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { invoicesApi } from '../../services/api/invoices';
import { toast } from '../../stores/feedback';
import { useAction, usePagedQuery } from '../data';

/** Money that moves can also change a plan's status, and bring visits back. */
export const useMoneyAction = (send, options) =>
  useAction(send, {
    refetch: [
      'invoices',
      'wallet',
      'gift-cards',
      'customers',
      'subscriptions',
      'onboarding',
      'portal',
    ],
    ...options,
  });

export const useInvoices = (filter) =>
  usePagedQuery(
    ['invoices', 'list', filter],
    (page) => invoicesApi.list({ ...filter, ...page }),
    { placeholderData: keepPreviousData },
  );

export const useInvoiceTotals = (filter) =>
  useQuery({
    queryKey: ['invoices', 'totals', filter],
    queryFn: () => invoicesApi.totals(filter),
    placeholderData: keepPreviousData,
  });

export const useBillingSummary = () =>
  useQuery({ queryKey: ['invoices', 'summary'], queryFn: invoicesApi.summary });

export const useInvoice = (id) =>
  useQuery({ queryKey: ['invoices', id], queryFn: () => invoicesApi.get(id) });

/** Says how a try of the card went. */
export function useChargeReport() {
  const { t } = useTranslation();

  return ({ isPaid, isWaiting, isDeclined }) => {
    if (isPaid) toast.success(t('The payment went through'));
    else if (isWaiting) toast.info(t('The payment is on its way'));
    else if (isDeclined) toast.error(t('The card was declined'));
  };
}

export function useChargeCard() {
  const report = useChargeReport();

  return useMoneyAction(invoicesApi.retry, {
    onSuccess: ({ status, collection }) =>
      report({
        isPaid: status === 'paid',
        isWaiting: collection !== null,
        isDeclined: status === 'failed',
      }),
  });
}

export function useRetryFailed() {
  const { t } = useTranslation();

  return useMoneyAction(invoicesApi.retryFailed, {
    done: ({ count }) =>
      t('Retrying {{count}} invoices', {
        count,
        defaultValue_one: 'Retrying {{count}} invoice',
      }),
  });
}

export const useOneOffCharge = (options) =>
  useMoneyAction(invoicesApi.create, {
    ...options,
    done: msg('Invoice issued'),
  });

export const useIssueDraft = () =>
  useMoneyAction(invoicesApi.issue, { done: msg('Invoice sent') });

export const useVoidInvoice = () =>
  useMoneyAction(invoicesApi.void, { done: msg('The invoice is void') });

export const useRecordPayment = () =>
  useMoneyAction(invoicesApi.recordPayment, { done: msg('Payment recorded') });

export const useReversePayment = () =>
  useMoneyAction(invoicesApi.reversePayment, {
    done: msg('Payment taken back'),
  });

export function useRefund() {
  const { t } = useTranslation();

  return useMoneyAction(invoicesApi.refund, {
    // The invoice's banner tells of a refund that waits or was refused.
    done: ({ refundingCents, refundRefusal }) =>
      !refundingCents && !refundRefusal && t('Refund sent'),
  });
}
