import { useTranslation } from 'react-i18next';

import { ShowMore } from '../../components/lists';
import { PastVisitCard } from '../../components/schedule';
import { Card, EmptyState, QueryState, Section } from '../../components/ui';

export function VisitHistory({ query, onOpen }) {
  const { t } = useTranslation();

  return (
    <Section title={t('Past visits')}>
      <QueryState query={query} compact>
        {query.items.map((job) => (
          <PastVisitCard
            key={job.id}
            job={job}
            onPress={onOpen && (() => onOpen(job))}
          />
        ))}

        {query.items.length === 0 && (
          <Card>
            <EmptyState
              compact
              icon="camera-outline"
              title={t('No visits yet')}
              message={t(
                'Before and after photos appear here after each clean.',
              )}
            />
          </Card>
        )}

        <ShowMore query={query} label={t('Show earlier visits')} />
      </QueryState>
    </Section>
  );
}
