import { sumCents } from '@curbloop/domain/billing/bills';
import { addDays, addMonths } from '@curbloop/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { useLayout } from '../../hooks/ui';
import { Button, IconButton, Row, Stack, Text } from '../ui';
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

  const align = isWide ? undefined : 'center';

  const figure = (
    <Stack gap="none" flex>
      <Text variant="title" align={align}>
        {format.money(cents)}
      </Text>
      <Text tone="muted" align={align}>
        {period}
      </Text>
    </Stack>
  );

  const invoices = (
    <Button
      variant="tinted"
      size="small"
      label={t('Invoices')}
      onPress={() => onOpen('Billing', { from, to })}
    />
  );

  // On a phone, a month's strip of the chart is narrower than a thumb.
  const stepper = (
    <Row gap="xs">
      <IconButton
        variant="tinted"
        icon="chevron-left"
        label={t('Previous month')}
        disabled={pressed === 0}
        onPress={() => setPressed(pressed - 1)}
      />
      {figure}
      <IconButton
        variant="tinted"
        icon="chevron-right"
        label={t('Next month')}
        disabled={pressed === latest}
        onPress={() => setPressed(pressed + 1)}
      />
    </Row>
  );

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
      {isWide ? (
        <Row>
          {figure}
          {invoices}
        </Row>
      ) : (
        stepper
      )}

      <RevenueChart
        months={months}
        chosen={chosen}
        onChoose={setPressed}
        onPoint={setPointedAt}
        minHeight={isWide ? 220 : 168}
      />

      {!isWide && invoices}
    </FigureCard>
  );
}
