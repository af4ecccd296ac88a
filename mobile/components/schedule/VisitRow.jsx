import { useFormat, useToday } from '../../hooks/data';
import { useLayout } from '../../hooks/ui';
import { ListRow, Pill } from '../ui';
import { DateTile } from './DateTile';
import { useVisitWords } from './useVisitWords';

/** One of a customer's visits, by its date. Takes ListRow's props. */
export function VisitRow({ job, ...row }) {
  const format = useFormat();
  const today = useToday();
  const dateStyle = useLayout().isNarrow ? 'medium' : 'long';
  const { pill, summary, isLongAgo } = useVisitWords(job);

  const isAhead = job.status === 'scheduled' && job.date >= today;

  return (
    <ListRow
      leading={
        <DateTile date={job.date} tone={isAhead ? 'brand' : pill.tone} />
      }
      title={format.dateLabel(job.date, isLongAgo ? 'full' : dateStyle)}
      hint={summary}
      trailing={!isAhead && !row.action && <Pill {...pill} />}
      {...row}
    />
  );
}
