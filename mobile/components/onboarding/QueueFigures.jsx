import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { useLayout } from '../../hooks/ui';
import { Row, Stack, Text } from '../ui';

export function QueueFigures({ summary = {} }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide } = useLayout();
  const {
    daysToFirstClean,
    firstVisitsSucceeded,
    firstVisitsDue,
    averageRating,
  } = summary;

  const figures = [
    [
      t('Days to first clean'),
      daysToFirstClean != null && format.number(daysToFirstClean, 1),
    ],
    [
      t('First visits that succeed'),
      firstVisitsDue &&
        format.percent(firstVisitsSucceeded / firstVisitsDue, 0),
    ],
    [t('First clean rating'), averageRating && format.number(averageRating, 1)],
  ];

  return (
    <Row align="start" gap={isWide ? 'xxxl' : 'md'}>
      {figures.map(([label, value]) => (
        <Stack key={label} gap="none" flex={!isWide}>
          <Text variant="title">{value || '–'}</Text>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}
