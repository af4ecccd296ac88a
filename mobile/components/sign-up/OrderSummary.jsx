import { dotted } from '@curbloop/domain/facts';
import { describeBins } from '@curbloop/domain/plans';
import { useTranslation } from 'react-i18next';

import { Card, Divider, KeyValue, ListRow, Menu } from '../ui';

/** What was chosen. Each row leads back to its step. */
export function OrderSummary({ wizard, plan, firstDate }) {
  const { t } = useTranslation();
  const { draft, home, format, backTo } = wizard;

  return (
    <Menu>
      <ListRow
        icon="calendar-check-outline"
        title={format.dateLabel(firstDate)}
        hint={dotted(t('First visit'), plan.name, describeBins(draft.bins, t))}
        onPress={() => backTo(1)}
      />
      <ListRow
        icon="map-marker-outline"
        tone="info"
        title={home.streetLine}
        hint={home.address.replace(`${home.streetLine}, `, '')}
        onPress={() => backTo(0)}
      />
      <ListRow
        icon="account-outline"
        tone="violet"
        title={draft.name || t('Your details')}
        hint={draft.email || draft.phone}
        onPress={() => backTo(2)}
      />
    </Menu>
  );
}

export function Bill({ quote, giftCents, when, format }) {
  const { t } = useTranslation();

  return (
    <Card>
      {quote.lines.map(({ kind, description, quantity, unitCents, cents }) => (
        <KeyValue
          key={kind}
          label={description}
          hint={quantity > 1 && `${quantity} × ${format.money(unitCents)}`}
          value={format.money(cents)}
        />
      ))}

      {quote.taxCents > 0 && (
        <KeyValue
          label={t('Sales tax ({{rate}})', {
            rate: format.percent(quote.taxPercent / 100, 4),
          })}
          value={format.money(quote.taxCents)}
        />
      )}

      {giftCents > 0 && (
        <KeyValue
          label={t('Gift card')}
          tone="success"
          value={format.money(-giftCents)}
        />
      )}

      <Divider />
      <KeyValue
        strong
        label={t('First charge')}
        hint={when}
        value={format.money(quote.totalCents - giftCents)}
      />
    </Card>
  );
}
