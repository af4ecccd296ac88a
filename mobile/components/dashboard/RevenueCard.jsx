import { sumCents } from '@curbloop/domain/billing/bills';
import { addDays, addMonths } from '@curbloop/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { useLayout } from '../../hooks/ui';
import { Button, Row, Stack, Text } from '../ui';
import { FigureCard } from './FigureCard';
import { RevenueChart } from './RevenueChart';

export function RevenueCard({ revenueByMonth, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide } = useLayout();

  const months = revenueByMonth.map(({ month, cents }) => ({
    date: `${month}-01`,
    cents,
  }));

  const latest = months.length - 1;
  const [pressed, setPressed] = useState(latest);
  const [pointedAt, setPointedAt] = useState(null);
  const chosen = pointedAt ?? pressed;

  const { date: from, cents } = months[chosen];
  const to = addDays(addMonths(from, 1), -1);
  const period =
    chosen === latest
      ? t('{{month}} so far', { month: format.date(from, 'monthYear') })
      : format.dateLabel(from, 'monthYear');

  return (
    <FigureCard
      title={t('Revenue')}
      subtitle={t('{{amount}} in 12 months', {
        amount: format.wholeDollars(sumCents(months)),
      })}
      method={t(
        'What customers paid, less refunds and sales tax, in the month that the money moved. Gift cards count when they are spent, and credit that you gave does not count. The dotted end is this month so far. Invoices are listed by the day they were issued, so their total can differ.',
      )}
    >
      <Row justify="between">
        <Stack gap="none" flex>
          <Text variant="title">{format.money(cents)}</Text>
          <Text tone="muted">{period}</Text>
        </Stack>

        <Button
          variant="tinted"
          size="small"
          label={t('Invoices')}
          onPress={() => onOpen('Billing', { from, to })}
        />
      </Row>

      <RevenueChart
        months={months}
        chosen={chosen}
        onChoose={setPressed}
        onPoint={setPointedAt}
        minHeight={isWide ? 220 : 168}
      />
    </FigureCard>
  );
}
