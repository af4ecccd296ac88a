import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { useMessageCustomers, useWaitingCount } from '../../hooks/messages';
import { WriteSheet } from './sheets/WriteSheet';

function OpenSheet({ onClose, onSent, count: givenCount, ...audience }) {
  const { t } = useTranslation();
  const format = useFormat();
  const message = useMessageCustomers();
  const waitingCount = useWaitingCount(audience);

  const { routeId, date, customerIds } = audience;
  const count = givenCount ?? customerIds?.length ?? waitingCount;

  async function send(values) {
    await message.mutateAsync({ ...audience, ...values });
    onSent?.();
  }

  function subtitle() {
    if (routeId) return t('Everyone on this route who is still to be served');

    return date
      ? t('Everyone still to be served on {{date}}', {
          date: format.date(date),
        })
      : t('Each gets it in their own thread');
  }

  return (
    <WriteSheet
      title={
        count === undefined
          ? t('Message customers')
          : t('Message {{number}} customers', {
              count,
              number: format.number(count),
              defaultValue_one: 'Message {{number}} customer',
            })
      }
      subtitle={subtitle()}
      onSubmit={send}
      onClose={onClose}
    />
  );
}

/**
 * One message to a `routeId`, a `date`, some `customerIds`, or the `count`
 * customers that a `filter` finds, less `exceptIds`.
 */
export function MessageCustomersSheet({ visible = true, ...sheet }) {
  return visible ? <OpenSheet {...sheet} /> : null;
}
