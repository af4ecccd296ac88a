import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportCounts } from '../../components/imports';
import { PagedList } from '../../components/lists';
import {
  Banner,
  Button,
  Chips,
  EmptyState,
  ListRow,
  Pill,
  QueryState,
  Screen,
  Stack,
} from '../../components/ui';
import { useFormat, useMe } from '../../hooks/data';
import {
  useCustomerImport,
  useImportedCustomers,
  useUndoImport,
} from '../../hooks/imports';
import { useConfirm } from '../../hooks/ui';
import { CardRequestCard } from './CardRequestCard';
import { GoLiveCard } from './GoLiveCard';

function UndoButton({ id }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const undo = useUndoImport();

  async function ask() {
    const agreed = await confirm({
      title: t('Undo this import?'),
      message: t(
        'The customers it added are removed, with their visits. Those it updated get their old details back.',
      ),
      confirmLabel: t('Undo import'),
      danger: true,
    });

    if (agreed) undo.mutate(id);
  }

  return (
    <Button
      label={t('Undo')}
      variant="onHeader"
      size="small"
      loading={undo.isPending}
      onPress={ask}
    />
  );
}

export function ImportDetail({ navigation, route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { role, services } = useMe();
  const [hasCard, setHasCard] = useState(null);
  const query = useCustomerImport(route.params.id);
  const customers = useImportedCustomers(route.params.id, { hasCard });
  const record = query.data;
  const isOwner = role === 'owner';

  if (!record || record.undoneAt) {
    return (
      <Screen title={t('Import')} subtitle={record?.fileName}>
        <QueryState query={query}>
          {() => (
            <EmptyState
              icon="undo-variant"
              title={t('This import was undone')}
              message={t('Its customers were removed on {{time}}.', {
                time: format.dateTime(record.undoneAt),
              })}
              action={{
                label: t('Import another file'),
                onPress: () => navigation.popTo('Import'),
              }}
            />
          )}
        </QueryState>
      </Screen>
    );
  }

  const showsCards =
    services.billing && record.withCard + record.withoutCard > 0;

  const header = (
    <Stack>
      <ImportCounts {...record} />

      {record.leftOut > 0 && (
        <Banner
          tone="warning"
          message={t(
            'To add the rows that were left out, correct the file and import it again. Nobody is added twice.',
          )}
        />
      )}

      <GoLiveCard record={record} isOwner={isOwner} />

      {showsCards && <CardRequestCard record={record} isOwner={isOwner} />}
      {showsCards && (
        <Chips
          label={t('Customers to show')}
          options={[
            { value: null, label: t('All') },
            { value: false, label: t('No card'), count: record.withoutCard },
            { value: true, label: t('Card on file'), count: record.withCard },
          ]}
          value={hasCard}
          onChange={setHasCard}
        />
      )}
    </Stack>
  );

  const renderItem = ({ item }) => (
    <ListRow
      card
      title={item.name}
      hint={`${item.streetLine} · ${item.email ?? t('No email')}`}
      trailing={
        showsCards && (
          <Pill
            tone={item.hasCard ? 'success' : 'warning'}
            label={item.hasCard ? t('Card on file') : t('No card')}
          />
        )
      }
      onPress={() => navigation.navigate('Customer', { id: item.id })}
    />
  );

  return (
    <Screen
      title={t('Import')}
      subtitle={`${record.fileName} · ${format.dateTime(record.createdAt)}`}
      actions={isOwner && <UndoButton id={record.id} />}
      scroll={false}
    >
      <PagedList
        query={customers}
        label={t('Imported customers')}
        header={header}
        renderItem={renderItem}
      />
    </Screen>
  );
}
