import { describeService, sumsOf } from '@curbloop/domain/billing/words';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { Card, Divider, KeyValue } from '../ui';

export function InvoiceLines({ invoice }) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Card title={t('Details')} subtitle={describeService(invoice, format, t)}>
      {invoice.lines.map(
        ({ kind, description, quantity, unitCents, cents }) => (
          <KeyValue
            key={kind}
            label={description}
            hint={quantity > 1 && `${quantity} × ${format.money(unitCents)}`}
            value={format.money(cents)}
          />
        ),
      )}

      <Divider />

      {sumsOf(invoice, format, t).map((sum) => (
        <KeyValue key={sum.label} {...sum} />
      ))}
    </Card>
  );
}
