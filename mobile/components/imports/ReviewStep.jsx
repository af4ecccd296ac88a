import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { Banner, Button, Chips } from '../ui';
import { ImportCounts } from './ImportCounts';
import { PreviewRows } from './PreviewRows';

export function ReviewStep({ result, onDownloadProblems }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { problems, examples } = result;

  const groups = [
    {
      label: t('Left out'),
      tone: 'error',
      rows: problems.filter((problem) => problem.isLeftOut),
    },
    {
      label: t('Worth a look'),
      tone: 'warning',
      rows: problems.filter((problem) => !problem.isLeftOut),
    },
    {
      label: t('New'),
      rows: examples.created,
      total: result.created,
    },
    {
      label: t('Updated'),
      rows: examples.updated,
      total: result.updated,
    },
  ].filter(({ rows }) => rows.length > 0);

  const [shown, setShown] = useState(0);

  return (
    <>
      <ImportCounts {...result} />

      <Banner
        icon="bell-sleep-outline"
        message={t(
          'Importing sends and charges nothing. Reminders and monthly billing start on {{date}}.',
          {
            date: format.date(result.defaults.goLiveDate),
          },
        )}
      />

      {result.withoutPlan > 0 && (
        <Banner
          tone="warning"
          message={t(
            '{{count}} customers have no plan, and will be leads with no visits.',
            {
              count: result.withoutPlan,
              defaultValue_one:
                '{{count}} customer has no plan, and will be a lead with no visits.',
            },
          )}
        />
      )}

      {groups.length > 0 && (
        <>
          <Chips
            wrap
            label={t('Rows to show')}
            options={groups.map(({ label, rows, total }, value) => ({
              value,
              label,
              count: total ?? rows.length,
            }))}
            value={shown}
            onChange={setShown}
          />
          <PreviewRows key={shown} {...groups[shown]} />
        </>
      )}

      {problems.length > 0 && (
        <Button
          variant="outline"
          icon="tray-arrow-down"
          label={t('Download the rows to fix')}
          onPress={onDownloadProblems}
        />
      )}
    </>
  );
}
