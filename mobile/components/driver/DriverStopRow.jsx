import { dotted } from '@curbloop/domain/facts';
import { finishTimeOf } from '@curbloop/domain/fieldwork/day';
import { countBins, describeBins } from '@curbloop/domain/plans';
import { isFinished } from '@curbloop/domain/routing/stops';
import { describeSkipReason } from '@curbloop/domain/schedule/jobs';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { IconDisc, ListRow, Pill } from '../ui';
import { VisitBadge } from './StopFlags';

const describeResult = ({ status, skipReason, bins }, t) =>
  status === 'skipped'
    ? describeSkipReason(skipReason, t)
    : t('{{count}} bins', {
        count: countBins(bins),
        defaultValue_one: '{{count}} bin',
      });

function Outcome({ stop }) {
  const { t } = useTranslation();

  return stop.status === 'done' ? (
    <Pill tone="success" icon="check" label={t('Done')} />
  ) : (
    <Pill tone="warning" label={t('Skipped')} />
  );
}

export const DriverStopRow = memo(function DriverStopRow({
  stop,
  selected,
  onOpen,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const isOver = isFinished(stop);

  return (
    <ListRow
      card
      selected={selected}
      leading={
        <IconDisc
          text={stop.sequence}
          tone={isOver ? 'muted' : 'brand'}
          solid={selected}
        />
      }
      title={stop.streetLine}
      hint={
        isOver
          ? dotted(format.time(finishTimeOf(stop)), describeResult(stop, t))
          : describeBins(stop.bins, t)
      }
      trailing={isOver ? <Outcome stop={stop} /> : <VisitBadge stop={stop} />}
      onPress={() => onOpen(stop.id)}
    />
  );
});
