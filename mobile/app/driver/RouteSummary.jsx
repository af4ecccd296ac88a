import { DaySummary } from '../../components/driver';
import { useShift } from '../../hooks/driver';
import { usePending, useRefused } from '../../hooks/outbox';
import { ShiftButton } from './ShiftButton';

export function RouteSummary({ day }) {
  const { shift } = useShift();
  const unsent = [...usePending('job'), ...useRefused('job')];

  return (
    <DaySummary
      stops={day.stops}
      unsentCount={new Set(unsent.map(({ lane }) => lane)).size}
      footer={
        shift &&
        day.progress.left === 0 && <ShiftButton day={day} size="large" />
      }
    />
  );
}
