import { useTranslation } from 'react-i18next';

import { useFormat, useToday } from '../../hooks/data';
import { VisitPhotos } from '../schedule';
import { Button, Card, EmptyState } from '../ui';

/** One before and one after, or two of a kind. Visits has them all. */
function pairOf(photos) {
  const before = photos.find(({ isBefore }) => isBefore);
  const after = photos.find(({ isBefore }) => !isBefore);

  return before && after ? [before, after] : photos.slice(0, 2);
}

export function LastCleanCard({ visit, onSeeAll }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();

  if (!visit) {
    return (
      <Card>
        <EmptyState
          compact
          icon="image-multiple-outline"
          title={t('Before and after')}
          message={t('Photos of your bins show here after each clean.')}
        />
      </Card>
    );
  }

  return (
    <Card
      title={t('Last clean')}
      subtitle={
        visit.date === today
          ? t('Today at {{time}}', { time: format.time(visit.completedAt) })
          : format.date(visit.date)
      }
      action={
        <Button
          variant="quiet"
          size="small"
          label={t('All visits')}
          onPress={onSeeAll}
        />
      }
    >
      {visit.photos.length > 0 && (
        <VisitPhotos job={{ ...visit, photos: pairOf(visit.photos) }} />
      )}
    </Card>
  );
}
