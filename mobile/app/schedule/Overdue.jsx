import { daysBetween } from '@curbloop/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/lists';
import { JobRow, RebookSheet } from '../../components/schedule';
import {
  BulkBar,
  Checkbox,
  CheckboxField,
  EmptyState,
  Screen,
  Text,
} from '../../components/ui';
import { useToday } from '../../hooks/data';
import { useJobs, useOverdueActions } from '../../hooks/schedule';
import { useConfirm, useLayout } from '../../hooks/ui';
import { toggled } from '../../utils/toggled';
import { SkipSheet } from './sheets/SkipSheet';

function OverdueRow({ job, isPicked, onPick, onPress }) {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const count = daysBetween(job.date, useToday());

  return (
    <JobRow
      showsDate
      job={job}
      selected={isPicked}
      onPress={onPress}
      before={
        <Checkbox
          label={t('Select {{name}}', { name: job.customer.name })}
          value={isPicked}
          onChange={onPick}
        />
      }
      trailing={
        !isNarrow && (
          <Text variant="tag" tone="error">
            {t('{{count}} days', { count, defaultValue_one: '{{count}} day' })}
          </Text>
        )
      }
    />
  );
}

export function Overdue({ navigation }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const overdue = useJobs({ status: 'overdue', limit: 200 });
  const { rebook, skip, cancel } = useOverdueActions();
  const [picked, setPicked] = useState([]);
  const [sheet, setSheet] = useState(null);

  // Visits leave the selection as they leave the list.
  const allIds = overdue.items.map(({ id }) => id);
  const jobIds = allIds.filter((id) => picked.includes(id));
  const count = jobIds.length;

  const sheetProps = (action) => ({
    subtitle: t('{{count}} visits', {
      count,
      defaultValue_one: '{{count}} visit',
    }),
    onSubmit: (input) => action.mutateAsync({ ...input, jobIds }),
    onClose: () => setSheet(null),
  });

  async function askToCancel() {
    const agreed = await confirm({
      title: t('Cancel {{count}} visits?', {
        count,
        defaultValue_one: 'Cancel {{count}} visit?',
      }),
      message: t('Nothing is charged, and no notice is sent.'),
      confirmLabel: t('Cancel visits'),
      cancelLabel: t('Keep them'),
      danger: true,
    });

    if (agreed) cancel.mutate({ jobIds });
  }

  const bulkBar = count > 0 && (
    <BulkBar
      count={count}
      onClear={() => setPicked([])}
      actions={[
        {
          label: t('Rebook'),
          variant: 'filled',
          onPress: () => setSheet('rebook'),
        },
        { label: t('Skip'), onPress: () => setSheet('skip') },
        {
          label: t('Cancel visits'),
          danger: true,
          loading: cancel.isPending,
          onPress: askToCancel,
        },
      ]}
    />
  );

  return (
    <Screen
      title={t('Overdue')}
      subtitle={t('Past visits that nobody finished')}
      scroll={false}
      footer={bulkBar}
    >
      <PagedList
        label={t('Overdue visits')}
        query={overdue}
        header={
          allIds.length > 0 && (
            <CheckboxField
              label={
                overdue.hasNextPage
                  ? t('Select the first {{number}}', { number: allIds.length })
                  : t('Select all')
              }
              value={count === allIds.length}
              onChange={(isOn) => setPicked(isOn ? allIds : [])}
            />
          )
        }
        renderItem={({ item: job }) => (
          <OverdueRow
            job={job}
            isPicked={picked.includes(job.id)}
            onPick={() => setPicked(toggled(jobIds, job.id))}
            onPress={() => navigation.navigate('Visit', { id: job.id })}
          />
        )}
        empty={
          <EmptyState
            icon="calendar-check-outline"
            title={t('Nothing is overdue')}
            message={t('Every past visit was done, skipped or cancelled.')}
          />
        }
      />

      {sheet === 'rebook' && <RebookSheet {...sheetProps(rebook)} />}
      {sheet === 'skip' && <SkipSheet {...sheetProps(skip)} />}
    </Screen>
  );
}
