import { dotted } from '@curbloop/domain/facts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FleetMap, TruckCard } from '../../components/fleet';
import {
  Button,
  EmptyState,
  QueryState,
  Row,
  Screen,
  ScrollArea,
  Stack,
} from '../../components/ui';
import { useMe } from '../../hooks/data';
import { useFleet } from '../../hooks/fleet';
import { useAddressDots } from '../../hooks/places';
import { useLayout, useLinks } from '../../hooks/ui';
import { space } from '../../styles';

function summarize(trucks, t) {
  const sum = (key) =>
    trucks.reduce((total, { progress }) => total + progress[key], 0);
  const total = sum('total');

  return dotted(
    t('{{number}} on shift', {
      number: trucks.filter(({ shift }) => shift).length,
    }),
    total > 0 &&
      t('{{finished}} of {{total}} finished', {
        finished: total - sum('left'),
        total,
      }),
  );
}

export function Fleet({ route, navigation }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { callPhone } = useLinks();
  const { memberId } = useMe();
  const { routes, trucks, depot, query, refetch } = useFleet();
  const dots = useAddressDots();

  const selectedId = trucks.find(({ id }) => id === route.params?.driverId)?.id;
  const toggle = (id) =>
    navigation.setParams({ driverId: id === selectedId ? undefined : id });

  const contactsOf = ({ id, member }) =>
    member?.active &&
    id !== memberId && {
      onMessage: () => navigation.navigate('Messages', { memberId: id }),
      onCall: member.phone && (() => callPhone(member.phone)),
    };

  const allTrucks = selectedId && (
    <Button
      variant="tinted"
      size="small"
      label={t('All trucks')}
      onPress={() => toggle(selectedId)}
    />
  );

  const list = (
    <ScrollArea onRefresh={refetch}>
      {!isWide && allTrucks}

      {trucks
        .filter(({ id }) => isWide || !selectedId || id === selectedId)
        .map((truck) => (
          <TruckCard
            key={truck.id}
            truck={truck}
            selected={truck.id === selectedId}
            onPress={() => toggle(truck.id)}
            {...contactsOf(truck)}
          />
        ))}
    </ScrollArea>
  );

  const map = (
    <FleetMap
      routes={routes}
      trucks={trucks}
      depot={depot}
      dots={dots}
      selectedId={selectedId}
      onPressTruck={toggle}
      style={[styles.map, isWide && styles.wideMap]}
    />
  );

  const content = isWide ? (
    <Row flex gap="xl" align="stretch">
      <Stack style={styles.list}>{list}</Stack>
      {map}
    </Row>
  ) : (
    <>
      {map}
      {list}
    </>
  );

  return (
    <Screen
      title={t('Fleet Map')}
      subtitle={query.data ? summarize(trucks, t) : ' '}
      width="full"
      scroll={false}
      actions={isWide && allTrucks}
    >
      <QueryState query={{ ...query, refetch }}>
        {trucks.length > 0 ? (
          content
        ) : (
          <EmptyState
            icon="truck-outline"
            title={t('No trucks are out')}
            message={t(
              'A truck shows here once it has a route today, or its driver starts a shift.',
            )}
            action={{
              label: t('Plan routes'),
              onPress: () => navigation.navigate('Routes'),
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  wideMap: { marginBottom: space.xl },
  list: { width: 370, maxWidth: '54%' },
});
