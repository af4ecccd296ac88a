import { addDays, addMonths } from '@curbloop/domain/dates';
import { msg } from '@curbloop/domain/language';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/data';
import { Chips, DateField, Row } from '../ui';

const span = (from, months) => ({
  from,
  to: addDays(addMonths(from, months), -1),
});

export function periodsAround(today) {
  const month = `${today.slice(0, 7)}-01`;
  const year = `${today.slice(0, 4)}-01-01`;

  return {
    thisMonth: span(month, 1),
    lastMonth: span(addMonths(month, -1), 1),
    thisYear: span(year, 12),
    lastYear: span(addMonths(year, -12), 12),
    always: { from: undefined, to: undefined },
  };
}

const LABELS = {
  thisMonth: msg('This month'),
  lastMonth: msg('Last month'),
  thisYear: msg('This year'),
  lastYear: msg('Last year'),
  always: msg('All time'),
};

/** Holds `{ from, to }`, either of which may be open. */
export function DateRangeFields({ value: { from, to }, onChange }) {
  const { t } = useTranslation();
  const periods = periodsAround(useToday());
  const names = Object.keys(periods);

  return (
    <>
      <Chips
        wrap
        label={t('Period')}
        options={names.map((name) => ({ value: name, label: t(LABELS[name]) }))}
        value={names.find(
          (name) => periods[name].from === from && periods[name].to === to,
        )}
        onChange={(name) => onChange(periods[name])}
      />

      <Row align="start">
        <DateField
          flex
          label={t('First day')}
          value={from ?? null}
          max={to}
          onChange={(date) => onChange({ from: date ?? undefined, to })}
        />
        <DateField
          flex
          label={t('Last day')}
          value={to ?? null}
          min={from}
          onChange={(date) => onChange({ from, to: date ?? undefined })}
        />
      </Row>
    </>
  );
}
