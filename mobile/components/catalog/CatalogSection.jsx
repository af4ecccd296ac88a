import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, EmptyState, Menu, QueryState, Section } from '../ui';

/** Plans or zones, with the archived ones folded away. `add` is an action. */
export function CatalogSection({ title, query, add, empty, renderRow }) {
  const { t } = useTranslation();
  const [showsArchived, setShowsArchived] = useState(false);

  const records = query.data?.items ?? [];
  const open = records.filter((record) => !record.archived);
  const archived = records.filter((record) => record.archived);

  return (
    <Section
      title={title}
      action={
        add &&
        open.length > 0 && (
          <Button size="small" variant="quiet" icon="plus" {...add} />
        )
      }
    >
      <QueryState query={query} compact>
        {open.length === 0 && (
          <Card>
            <EmptyState compact {...empty} action={add} />
          </Card>
        )}

        <Menu>{open.map(renderRow)}</Menu>

        {archived.length > 0 && (
          <Button
            size="small"
            variant="quiet"
            icon={showsArchived ? 'chevron-up' : 'archive-outline'}
            label={
              showsArchived
                ? t('Hide archived')
                : t('Show archived ({{number}})', { number: archived.length })
            }
            onPress={() => setShowsArchived(!showsArchived)}
          />
        )}

        {showsArchived && <Menu>{archived.map(renderRow)}</Menu>}
      </QueryState>
    </Section>
  );
}
