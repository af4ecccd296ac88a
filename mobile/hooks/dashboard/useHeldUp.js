import { dotted } from '@curbloop/domain/facts';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { reportsApi } from '../../services/api/reports';

/** In words, the `{charges, emails, texts}` that wait out an outage, if any do. */
export function useHeldUp() {
  const { t } = useTranslation();

  // No event marks the start or the end of an outage.
  const { data } = useQuery({
    queryKey: ['dashboard', 'held-up'],
    queryFn: reportsApi.heldUp,
    refetchInterval: 30_000,
    enabled: useIsFocused(),
  });

  const { charges, refunds, emails, texts } = data ?? {};

  return {
    charges: dotted(
      charges > 0 &&
        t('{{count}} charges are waiting', {
          count: charges,
          defaultValue_one: '{{count}} charge is waiting',
        }),
      refunds > 0 &&
        t('{{count}} refunds are waiting', {
          count: refunds,
          defaultValue_one: '{{count}} refund is waiting',
        }),
    ),
    emails:
      emails > 0 &&
      t('{{count}} emails are waiting', {
        count: emails,
        defaultValue_one: '{{count}} email is waiting',
      }),
    texts:
      texts > 0 &&
      t('{{count}} texts are waiting', {
        count: texts,
        defaultValue_one: '{{count}} text is waiting',
      }),
  };
}
