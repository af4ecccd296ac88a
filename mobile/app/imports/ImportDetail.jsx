import { useTranslation } from 'react-i18next';

import { ImportCounts } from '../../components/imports';
import {
  Banner,
  Button,
  EmptyState,
  ListRow,
  Menu,
  QueryState,
  Screen,
  Stack,
  Text,
} from '../../components/ui';
import { useFormat, useMe } from '../../hooks/data';
import {
  useCustomerImport,
  useUndoCheck,
  useUndoImport,
} from '../../hooks/imports';
import { useConfirm } from '../../hooks/ui';
import { EarlyVisitsCard } from './EarlyVisitsCard';
import { GoLiveCard } from './GoLiveCard';

function UndoButton({ id }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const check = useUndoCheck(id);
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

  if (check.isLoading) return null;

  if (check.data?.obstacle) {
    return (
      <Text variant="caption" tone="muted" align="center">
        {check.data.obstacle}
      </Text>
    );
  }

  return (
    <Stack gap="none">
      <Button
        label={t('Undo this import')}
        icon="undo-variant"
        variant="dangerQuiet"
        loading={undo.isPending}
        onPress={ask}
      />
      <Text variant="caption" tone="muted" align="center">
        {t(
          'Possible until one of its customers has a visit, a message, a payment or a change.',
        )}
      </Text>
    </Stack>
  );
}

function NextSteps({ navigation }) {
  const { t } = useTranslation();
  const { services } = useMe();

  return (
    <Menu title={t('What to do next')}>
      <ListRow
        icon="account-group-outline"
        title={t('Look over your customers')}
        hint={t('Check a few plans, prices and visit dates')}
        onPress={() => navigation.navigate('Customers')}
      />
      <ListRow
        icon="map-marker-multiple-outline"
        tone="info"
        title={t('Put their homes on the map')}
        hint={t('Exact pins make short routes')}
        onPress={() => navigation.navigate('Addresses')}
      />
      {services.billing && (
        <ListRow
          icon="credit-card-outline"
          tone="violet"
          title={t('Ask them to add a card')}
          hint={t("Say that you've moved, when you are ready")}
          onPress={() => navigation.navigate('ImportedCustomers')}
        />
      )}
    </Menu>
  );
}

export function ImportDetail({ navigation, route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isOwner = useMe().role === 'owner';
  const query = useCustomerImport(route.params.id);
  const record = query.data;

  const undone = () => (
    <EmptyState
      icon="undo-variant"
      title={t('This import was undone')}
      message={t('Its customers were removed on {{time}}.', {
        time: format.dateTime(record.undoneAt, 'full'),
      })}
      action={{
        label: t('Import another file'),
        onPress: () => navigation.popTo('Import'),
      }}
    />
  );

  const standing = () => (
    <>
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
      {isOwner && <EarlyVisitsCard />}
      <NextSteps navigation={navigation} />
      {isOwner && <UndoButton id={record.id} />}
    </>
  );

  return (
    <Screen
      title={t('Import')}
      subtitle={
        record &&
        `${format.dateTime(record.createdAt, 'full')} · ${record.fileName}`
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {record?.undoneAt ? undone : standing}
      </QueryState>
    </Screen>
  );
}
