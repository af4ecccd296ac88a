import { dotted } from '@curbloop/domain/facts';
import { finishTimeOf } from '@curbloop/domain/fieldwork/day';
import { describeSkipReason } from '@curbloop/domain/schedule/jobs';
import { useTranslation } from 'react-i18next';

import { Card, Text } from '../../components/ui';
import { useFormat } from '../../hooks/data';
import { usePending } from '../../hooks/outbox';
import { FinishedPhotos } from './StopPhotos';

/** How a finished stop went, and whether the office knows yet. */
export function StopOutcome({ stop }) {
  const { t } = useTranslation();
  const time = useFormat().time(finishTimeOf(stop));
  const isUnsent = usePending(`job:${stop.id}`).length > 0;
  const isDone = stop.status === 'done';

  return (
    <Card
      icon={isDone ? 'check-bold' : 'debug-step-over'}
      tone={isDone ? 'success' : 'warning'}
      title={
        isDone
          ? t('Done at {{time}}', { time })
          : t('Skipped at {{time}}', { time })
      }
      subtitle={isUnsent ? t('Saved on this device') : t('Sent to the office')}
    >
      {!isDone && (
        <Text variant="lead">
          {dotted(describeSkipReason(stop.skipReason, t), stop.skipNote)}
        </Text>
      )}

      <FinishedPhotos stop={stop} />
    </Card>
  );
}
