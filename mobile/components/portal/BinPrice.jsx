import { BILLING_MODES, priceFor } from '@curbloop/domain/plans';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { Card, KeyValue, Text } from '../ui';

/** What these bins would cost, on the terms that the customer agreed. */
export function BinPrice({ subscription, bins }) {
  const { t } = useTranslation();
  const format = useFormat();

  const { billingMode, totalCents, comingPrice } = subscription;
  const cents = priceFor(subscription, bins);
  const isNew = cents !== totalCents;

  const perUnit = (amount) =>
    `${format.money(amount)} ${t(BILLING_MODES[billingMode].unit)}`;

  const start =
    billingMode === 'monthly'
      ? t('Before any tax, from your next monthly charge.')
      : t('Before any tax, for the visits still to come.');

  const terms = t(
    'Your plan includes {{count}} bins. Each extra one is {{price}}.',
    {
      count: subscription.binsIncluded,
      price: format.price(subscription.extraBinCents),
      defaultValue_one:
        'Your plan includes {{count}} bin. Each extra one is {{price}}.',
    },
  );

  return (
    <Card tint={isNew ? 'brand' : 'muted'} gap="sm" role="status">
      <KeyValue label={t('Price now')} value={perUnit(totalCents)} />
      <KeyValue
        strong
        label={t('New price')}
        value={isNew ? perUnit(cents) : t('No change')}
      />

      {comingPrice && (
        <KeyValue
          label={t('From {{date}}', {
            date: format.date(comingPrice.date, 'short'),
          })}
          value={perUnit(priceFor({ ...subscription, ...comingPrice }, bins))}
        />
      )}

      <Text variant="caption" tone="muted">
        {isNew ? start : terms}
      </Text>
    </Card>
  );
}
