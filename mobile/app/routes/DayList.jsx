import { MAX_STOPS } from '@curbloop/domain/routing/stops';
import { describeOverflow } from '@curbloop/domain/routing/words';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useAnimatedRef } from 'react-native-reanimated';

import { Banner, ListRow, ScrollArea } from '../../components/ui';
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
          onPress: () => navigation.navigate('Plans'),
        }
      }
    />
  );
}

export function DayList({ day, board, planner, onRefresh, style }) {
  const { t } = useTranslation();
  const scrollRef = useAnimatedRef();

  const crew = day.team.filter((member) => member.isDriving);
  const overflow =
    board.groups.flatMap(({ stops }) => stops).length -
    Math.max(crew.length, day.routes.length) * MAX_STOPS;

  return (
    <GestureHandlerRootView style={style}>
      <ScrollArea ref={scrollRef} onRefresh={onRefresh}>
        {overflow > 0 && (
          <Banner tone="warning" message={describeOverflow(overflow, t)} />
        )}

        <RouteCards
          day={day}
          board={board}
          planner={planner}
          scrollRef={scrollRef}
        />

        <ListRow
          card
          icon="steering"
          title={t('Who is driving')}
          hint={crew.map((member) => member.name).join(', ')}
          onPress={() => board.showSheet('crew')}
        />

        {!day.isDepotSet && <DepotNotice />}
      </ScrollArea>
    </GestureHandlerRootView>
  );
}
