import { useToday } from '../../hooks/data';
import { ListRow, Pill } from '../ui';
import { DateTile } from './DateTile';
import { useVisitWords } from './useVisitWords';

/** One of a customer's visits, by its date. Takes ListRow's props. */
export function VisitRow({ job, ...row }) {
  const today = useToday();
  const { day, pill, summary } = useVisitWords(job);

  const isAhead = job.status === 'scheduled' && job.date >= today;

  return (
    <ListRow
      leading={
        <DateTile date={job.date} tone={isAhead ? 'brand' : pill.tone} />
      }
      title={day}
      hint={summary}
      trailing={!isAhead && !row.action && <Pill {...pill} />}
      {...row}
    />
  );
}
