import { useTranslation } from 'react-i18next';

import { ShowMore } from '../../components/lists';
import { VisitRow } from '../../components/schedule';
import { Menu, QueryState, Section } from '../../components/ui';

/** `rowProps(job)` says what each row does. */
export function UpcomingVisits({ query, action, rowProps, empty }) {
  const { t } = useTranslation();

  return (
    <Section title={t('Upcoming')} action={action}>
      <QueryState query={query} compact>
        <Menu>
          {query.items.map((job) => (
            <VisitRow key={job.id} job={job} {...rowProps(job)} />
          ))}
        </Menu>

        {query.items.length === 0 && empty}

        <ShowMore query={query} label={t('Show later visits')} />
      </QueryState>
    </Section>
  );
}
