import { useTranslation } from 'react-i18next';

import { useFormat, useToday } from '../../hooks/data';
import { useVisitWords, VisitPhotos } from '../schedule';
import { Button, Card, EmptyState } from '../ui';

/** One before and one after, or two of a kind. Visits has them all. */
function pairOf(photos) {
  const before = photos.find(({ isBefore }) => isBefore);
  const after = photos.find(({ isBefore }) => !isBefore);

  return before && after ? [before, after] : photos.slice(0, 2);
}

function NoCleanYet() {
  const { t } = useTranslation();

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

function LastClean({ visit, onSeeAll }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { day } = useVisitWords(visit);

  return (
    <Card
      title={t('Last clean')}
      subtitle={
        visit.date === today
          ? t('Today at {{time}}', { time: format.time(visit.completedAt) })
          : day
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

export const LastCleanCard = (props) =>
  props.visit ? <LastClean {...props} /> : <NoCleanYet />;
