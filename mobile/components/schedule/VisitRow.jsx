import { useFormat, useToday } from '../../hooks/data';
import { ListRow, Pill } from '../ui';
import { DateTile } from './DateTile';
import { useVisitWords } from './useVisitWords';

/** One of a customer's visits, by its date. Takes ListRow's props. */
export function VisitRow({ job, ...row }) {
  const format = useFormat();
  const today = useToday();
  const { pill, summary } = useVisitWords(job);

  const isAhead = job.status === 'scheduled' && job.date >= today;
  const isEarlierYear = job.date.slice(0, 4) < today.slice(0, 4);

  return (
    <ListRow
      leading={
        <DateTile date={job.date} tone={isAhead ? 'brand' : pill.tone} />
      }
      title={format.date(job.date, isEarlierYear ? 'full' : 'long')}
      hint={summary}
      trailing={!isAhead && !row.action && <Pill {...pill} />}
      {...row}
    />
  );
}
