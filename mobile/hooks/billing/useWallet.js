import { msg } from '@curbloop/domain/language';
import { useQuery } from '@tanstack/react-query';

import { invoicesApi } from '../../services/api/invoices';
import { walletApi } from '../../services/api/wallet';
import { toast } from '../../stores/feedback';
import { usePagedQuery } from '../data';
import { useCardPage } from './useCardPage';
import { useChargeReport, useMoneyAction } from './useInvoices';

export const useWallet = (customerId) =>
  useQuery({
    queryKey: ['wallet', customerId],
    queryFn: () => walletApi.get(customerId),
  });

export const useBalanceChanges = (customerId, limit) =>
  usePagedQuery(['wallet', customerId, 'changes', limit], (page) =>
    walletApi.changes(customerId, { ...page, limit }),
  );

const reportUnsaved = (error) =>
  error.code === 'card_not_saved'
    ? toast.info(error.message)
    : toast.error(error);

/** `open()` adds or replaces a customer's card, through the card page. */
export function useCardUpdate(customerId) {
  const save = useMoneyAction((id) => walletApi.saveCard(customerId, id), {
    done: msg('Card saved'),
  });

  const page = useCardPage({
    start: (setup) => walletApi.startCardSetup(customerId, setup),
    onReturn: (id) => save.mutate(id, { onError: reportUnsaved }),
  });

  return {
    open: () => page.mutate(),
    isPending: page.isPending || save.isPending,
  };
}

export const useRemoveCard = () =>
  useMoneyAction(walletApi.removeCard, { done: msg('Card removed') });

export const useGrantCredit = (customerId) =>
  useMoneyAction((credit) => walletApi.grantCredit(customerId, credit), {
    done: msg('Credit added'),
  });

export function usePayAll() {
  const report = useChargeReport();

  return useMoneyAction(invoicesApi.payAll, {
    onSuccess: ({ owedCents, isCharging, hasFailed }) =>
      report({
        isPaid: owedCents === 0,
        isWaiting: isCharging,
        isDeclined: hasFailed,
      }),
  });
}
