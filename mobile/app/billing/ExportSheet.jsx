import { msg } from '@curbloop/domain/language';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRangeFields, periodsAround } from '../../components/billing';
import { Icon, ListRow, Menu, Sheet, Spinner } from '../../components/ui';
import { useExportBooks } from '../../hooks/billing';
import { useToday } from '../../hooks/data';

const REPORTS = {
  invoices: {
    title: msg('Invoices'),
    hint: msg('Each one issued in the period'),
    icon: 'receipt-text-outline',
    tone: 'info',
  },
  payments: {
    title: msg('Payments'),
    hint: msg('By card, cash, check, gift money and credit'),
    icon: 'cash-multiple',
  },
  refunds: {
    title: msg('Refunds'),
    hint: msg('With payments, these add up to your revenue'),
    icon: 'arrow-u-left-top',
    tone: 'violet',
  },
  tax: {
    title: msg('Sales tax'),
    hint: msg('Invoiced and collected, by month, zone and rate'),
    icon: 'percent-outline',
    tone: 'muted',
  },
  aging: {
    title: msg('Aging'),
    hint: msg('Who owes what today, and for how long'),
    icon: 'clock-outline',
    tone: 'error',
  },
  balances: {
    title: msg('Unspent gift money and credit'),
    hint: msg('Balances and unredeemed cards on the last day'),
    icon: 'gift-outline',
    tone: 'warning',
  },
};

export function ExportSheet({ onClose }) {
  const { t } = useTranslation();
  const today = useToday();
  const download = useExportBooks();
  const [dates, setDates] = useState(periodsAround(today).lastMonth);

  const running = download.isPending && download.variables.report;

  const save = (report) =>
    download.mutate({
      report,
      ...(report === 'aging' ? { to: today } : dates),
    });

  return (
    <Sheet
      title={t('Export the books')}
      subtitle={t('Spreadsheets for your accountant')}
      onClose={onClose}
    >
      <DateRangeFields value={dates} onChange={setDates} />

      <Menu plain>
        {Object.entries(REPORTS).map(([report, { title, hint, ...look }]) => (
          <ListRow
            key={report}
            {...look}
            title={t(title)}
            hint={t(hint)}
            chevron={false}
            trailing={
              running === report ? (
                <Spinner />
              ) : (
                <Icon name="tray-arrow-down" tone="brand" />
              )
            }
            onPress={() => save(report)}
          />
        ))}
      </Menu>
    </Sheet>
  );
}
