import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ListRow, Menu, Skeleton, Stack, Text } from '../ui';

const FIRST_ROWS = 3;

function Affected({ title, notes, noEmailCount, rows, total }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const shown = isOpen ? rows : rows.slice(0, FIRST_ROWS);

  const noEmail =
    noEmailCount > 0 &&
    t('{{count}} have no email, so they may need a call.', {
      count: noEmailCount,
      defaultValue_one: '{{count}} has no email, so they may need a call.',
    });

  return (
    <Stack>
      <Banner
        tone="info"
        icon="account-group-outline"
        title={title}
        message={[...notes, noEmail].filter(Boolean).join(' ')}
      />

      <Menu plain>
        {shown.map(({ id, ...row }) => (
          <ListRow key={id} lines={1} {...row} />
        ))}
      </Menu>

      {rows.length > shown.length && (
        <Button
          variant="quiet"
          size="small"
          label={t('Show more')}
          onPress={() => setOpen(true)}
        />
      )}

      {isOpen && total > rows.length && (
        <Text tone="muted" align="center">
          {t('And {{number}} more', { number: total - rows.length })}
        </Text>
      )}
    </Stack>
  );
}

/** Who a change would affect. `describe` words a preview query's answer. */
export function Preview({ query, describe }) {
  if (!query) return null;
  if (query.isError)
    return <Banner tone="warning" message={query.error.message} />;

  return query.data ? (
    <Affected {...describe(query.data)} />
  ) : (
    <Skeleton rows={2} />
  );
}
