import { useTranslation } from 'react-i18next';

import { useFormat, useMe } from '../data';
import { useConfirm } from '../ui';
import { useRetryFailed } from './useInvoices';

/** An action that asks, and then retries every failed invoice. */
export function useRetryAll(summary) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const { services } = useMe();
  const retry = useRetryFailed();

  async function onPress() {
    const { count, dueCents } = summary.failed;

    const agreed = await confirm({
      title: t('Retry {{count}} failed invoices?', {
        count,
        defaultValue_one: 'Retry {{count}} failed invoice?',
      }),
      message: t(
        'Their cards are tried now for {{amount}} in all. The automatic retries keep their dates.',
        {
          amount: format.money(dueCents),
        },
      ),
      confirmLabel: t('Retry all'),
    });

    if (agreed) retry.mutate();
  }

  return (
    services.billing &&
    summary?.failed.count > 0 && {
      label: t('Retry all failed'),
      icon: 'refresh',
      onPress,
    }
  );
}
