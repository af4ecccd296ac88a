import { MAX_STOPS } from '@curbloop/domain/routing/stops';
import { describeOverflow } from '@curbloop/domain/routing/words';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SortableArea } from '../../components/routes';
import { Banner, ListRow } from '../../components/ui';
import { useMe } from '../../hooks/data';
import { RouteCards } from './RouteCards';

function DepotNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMe();

  return (
    <Banner
      icon="warehouse"
      message={t(
        'No depot is set, so routes start from the middle of the stops.',
      )}
      action={
        role === 'owner' && {
          label: t('Set the depot'),
          onPress: () => navigation.navigate('Plans', { add: 'depot' }),
        }
      }
    />
  );
}

export function DayList({ day, board, planner, onRefresh, style }) {
  const { t } = useTranslation();

  const crew = day.team.filter((member) => member.isDriving);
  const overflow =
    board.groups.flatMap(({ stops }) => stops).length -
    Math.max(crew.length, day.routes.length) * MAX_STOPS;

  return (
    <View style={style}>
      <SortableArea onRefresh={onRefresh}>
        {overflow > 0 && (
          <Banner tone="warning" message={describeOverflow(overflow, t)} />
        )}

        <RouteCards day={day} board={board} planner={planner} />

        <ListRow
          card
          icon="steering"
          title={t('Who is driving')}
          hint={crew.map((member) => member.name).join(', ')}
          onPress={() => board.showSheet('crew')}
        />

        {!day.isDepotSet && <DepotNotice />}
      </SortableArea>
    </View>
  );
}
