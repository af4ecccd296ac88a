import { msg } from '@curbloop/domain/language';
import { isOpen } from '@curbloop/domain/schedule/jobs';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Row } from '../../components/ui';
import { useCancelJob, useReopenJob, useSkipJob } from '../../hooks/schedule';
import { useConfirm } from '../../hooks/ui';
import { CompleteSheet } from './sheets/CompleteSheet';
import { ExtraVisitSheet } from './sheets/ExtraVisitSheet';
import { SkipSheet } from './sheets/SkipSheet';

export function VisitActions({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const skip = useSkipJob();
  const cancel = useCancelJob(msg('Visit cancelled'));
  const reopen = useReopenJob();
  const [sheet, setSheet] = useState(null);

  const { id, customer } = job;
  const close = () => setSheet(null);

  async function askToCancel() {
    const agreed = await confirm({
      title: t('Cancel this visit?'),
      message: t(
        'Nothing is charged for it, and no notice is sent. Later visits stay as they are.',
      ),
      confirmLabel: t('Cancel visit'),
      cancelLabel: t('Keep it'),
      danger: true,
    });

    if (agreed) cancel.mutate({ id });
  }

  async function askToReopen() {
    const wasBilled =
      job.status === 'done' ? job.amountCents > 0 : job.skipFeeCents > 0;

    const agreed = await confirm({
      title: t('Reopen this visit?'),
      message: wasBilled
        ? t(
            'It goes back on the schedule. Check its invoice afterwards, in case a refund is due.',
          )
        : t('It goes back on the schedule.'),
      confirmLabel: t('Reopen'),
    });

    if (agreed) reopen.mutate({ id });
  }

  const buttons = isOpen(job)
    ? [
        {
          label: t('Complete'),
          icon: 'check',
          variant: 'filled',
          onPress: () => setSheet('complete'),
        },
        {
          label: t('Move'),
          icon: 'calendar-sync-outline',
          onPress: () => navigation.navigate('Reschedule', { jobId: id }),
        },
        {
          label: t('Skip'),
          icon: 'debug-step-over',
          onPress: () => setSheet('skip'),
        },
        {
          label: t('Cancel visit'),
          variant: 'dangerOutline',
          loading: cancel.isPending,
          onPress: askToCancel,
        },
      ]
    : [
        {
          label: t('Reopen'),
          icon: 'restore',
          loading: reopen.isPending,
          onPress: askToReopen,
        },
        {
          label: job.status === 'done' ? t('Re-clean') : t('Add a visit'),
          icon: 'calendar-plus',
          onPress: () => setSheet('extra'),
        },
      ];

  return (
    <>
      <Row wrap gap="sm" align="stretch">
        {buttons.map((button) => (
          <Button
            key={button.label}
            flex
            variant="tinted"
            size="small"
            style={styles.half}
            {...button}
          />
        ))}
      </Row>

      {sheet === 'complete' && <CompleteSheet job={job} onClose={close} />}

      {sheet === 'skip' && (
        <SkipSheet
          takesNote
          subtitle={customer.name}
          onSubmit={(input) => skip.mutateAsync({ id, ...input })}
          onClose={close}
        />
      )}

      {sheet === 'extra' && (
        <ExtraVisitSheet
          customer={customer}
          kind={job.status === 'done' ? 'reclean' : 'extra'}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ half: { minWidth: '40%' } });
