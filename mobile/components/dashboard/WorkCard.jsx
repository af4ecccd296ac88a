import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { useLayout } from '../../hooks/ui';
import { Grid, ListRow, Menu, Text } from '../ui';
import { Explanation } from './Explanation';
import { FigureCard } from './FigureCard';

function describeWork(work, { t, format }) {
  const hasPace = work.stopsPerHour !== null;

  return [
    {
      icon: 'trash-can-outline',
      title: t('Bins cleaned'),
      value: format.number(work.binsCleaned),
      working: t('At {{count}} visits', {
        count: work.done,
        defaultValue_one: 'At {{count}} visit',
      }),
      method: t(
        'The bins booked for every completed visit of the last 30 days, today included.',
      ),
    },
    {
      icon: 'speedometer',
      tone: 'info',
      title: t('Stops an hour'),
      value: hasPace ? format.number(work.stopsPerHour, 1) : '–',
      working: hasPace ? t('For each truck') : t('Too few stops yet'),
      method: t(
        "Each driver's day is timed from their first completed stop to their last, with driving and breaks. This is the stops after the first, divided by those hours. Visits completed by the office are left out.",
      ),
    },
    {
      icon: 'delete-off-outline',
      tone: 'warning',
      title: t('Bins not out'),
      value: format.percent(work.binsNotOutRate),
      working: t('{{missed}} of {{total}} stops', {
        missed: format.number(work.binsNotOut),
        total: format.number(work.done + work.skipped),
      }),
      method: t(
        'Of the stops completed or skipped in the last 30 days, the share skipped because the bins were not out. Skip reasons, in Settings, says which reasons count.',
      ),
    },
  ];
}

export function WorkCard({ work, sideBySide }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isNarrow } = useLayout();

  const rows = describeWork(work, { t, format }).map(
    ({ icon, tone, ...figure }) => (
      <ListRow
        key={icon}
        icon={isNarrow ? undefined : icon}
        tone={tone}
        title={figure.title}
        hint={figure.working}
        trailing={<Text variant="heading">{figure.value}</Text>}
        action={<Explanation {...figure} />}
      />
    ),
  );

  return (
    <FigureCard title={t('On the road')} subtitle={t('Last 30 days')}>
      {sideBySide ? (
        <Grid columns={rows.length} gap="xxl">
          {rows}
        </Grid>
      ) : (
        <Menu plain>{rows}</Menu>
      )}
    </FigureCard>
  );
}
