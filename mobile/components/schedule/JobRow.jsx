import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { useLayout } from '../../hooks/ui';
import { Avatar, ListRow, Pill } from '../ui';
import { DateTile } from './DateTile';
import { useVisitWords } from './useVisitWords';

/** A visit among many customers', by name. Takes ListRow's props. */
export function JobRow({ job, showsDate, ...row }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isNarrow } = useLayout();
  const { pill, summary } = useVisitWords(job);
  const { name, streetLine } = job.customer;
  const needsReason = ['skipped', 'cancelled'].includes(job.status);

  return (
    <ListRow
      card
      lines={1}
      label={t('{{name}}, {{date}}, {{status}}', {
        name,
        date: format.date(job.date),
        status: pill.label,
      })}
      leading={
        showsDate ? (
          <DateTile date={job.date} tone={pill.tone} />
        ) : (
          !isNarrow && <Avatar name={name} />
        )
      }
      title={name}
      hint={needsReason ? summary : streetLine}
      trailing={<Pill {...pill} />}
      {...row}
    />
  );
}
