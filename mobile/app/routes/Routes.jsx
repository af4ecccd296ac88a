import { dotted } from '@curbloop/domain/facts';
import { countStops } from '@curbloop/domain/routing/words';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  DateSheet,
  DateStepper,
  PlanSteps,
  ViewToggle,
} from '../../components/routes';
import {
  BulkBar,
  EmptyState,
  QueryState,
  Row,
  Screen,
} from '../../components/ui';
import { useToday } from '../../hooks/data';
import { useBoard, usePlanner, useRouteDay } from '../../hooks/routes';
import { useDateParam } from '../../hooks/schedule';
import { useDisclosure, useLayout } from '../../hooks/ui';
import { DayList } from './DayList';
import { DayMap } from './DayMap';
import { DayMenu } from './DayMenu';
import { BoardSheet } from './sheets/BoardSheet';

/** From this width, the date and the buttons fit beside the title. */
const ONE_LINE_HEADER = 1240;

function summarize({ routes, unrouted }, t) {
  const total = routes.flatMap(({ stops }) => stops).length + unrouted.length;

  if (total === 0) return t('No stops');

  return dotted(
    countStops(total, t),
    routes.length > 0 &&
      t('{{count}} trucks', {
        count: routes.length,
        defaultValue_one: '{{count}} truck',
      }),
    unrouted.length > 0 &&
      t('{{count}} unassigned', {
        count: unrouted.length,
        defaultValue_one: '{{count}} unassigned',
      }),
  );
}

function PickingBar({ board }) {
  const { t } = useTranslation();
  const open = board.groups.find(({ id }) => id === board.openId);

  return (
    <BulkBar
      count={board.picked.length}
      onClear={board.stopPicking}
      actions={[
        open && {
          label: t('Select all'),
          onPress: () => board.pick(open.stops),
        },
        {
          label: t('Move'),
          variant: 'filled',
          disabled: board.picked.length === 0,
          onPress: () => board.showSheet('move', board.picked),
        },
      ]}
    />
  );
}

export function Routes({ route, navigation }) {
  const { t } = useTranslation();
  const { isWide, width } = useLayout();
  const today = useToday();
  const dateSheet = useDisclosure();

  const date = useDateParam(route);
  const showsMap = isWide || route.params?.view === 'map';
  const showsList = isWide || !showsMap;
  const isOneLine = width >= ONE_LINE_HEADER;

  const query = useRouteDay(date);
  const day = query.data;
  const board = useBoard(date, day, showsMap);
  const planner = usePlanner(day);

  const dates = {
    date,
    today,
    onChange: (date) => navigation.setParams({ date }),
  };

  const controls = (
    <Row gap="sm" justify="between">
      <DateStepper
        {...dates}
        onPress={dateSheet.open}
        style={isWide ? styles.stepper : styles.fill}
      />

      {isWide ? (
        <PlanSteps {...planner} />
      ) : (
        <ViewToggle
          showsMap={showsMap}
          onChange={(view) => navigation.setParams({ view })}
        />
      )}
    </Row>
  );

  return (
    <Screen
      title={t('Routes')}
      subtitle={day ? summarize(day, t) : ' '}
      width="full"
      scroll={false}
      header={!isOneLine && controls}
      footer={board.picked && <PickingBar board={board} />}
      actions={
        <>
          {isOneLine && controls}
          <DayMenu date={date} day={day} board={board} />
        </>
      }
    >
      <QueryState query={query}>
        {board.groups.length === 0 ? (
          <EmptyState
            icon="map-marker-path"
            title={t('Nothing to route on this day')}
            message={t(
              "Visits fall on each zone's service day. The calendar shows which days have work.",
            )}
            action={{
              label: t('Open the calendar'),
              onPress: () => navigation.navigate('Calendar'),
            }}
          />
        ) : (
          <>
            {!isWide && !board.picked && <PlanSteps {...planner} compact />}

            <Row flex gap="xl" align="stretch">
              {showsList && (
                <DayList
                  key={date}
                  day={day}
                  board={board}
                  planner={planner}
                  onRefresh={query.refetch}
                  style={isWide ? styles.list : styles.fill}
                />
              )}
              {showsMap && (
                <DayMap day={day} board={board} showsTrucks={!showsList} />
              )}
            </Row>
          </>
        )}
      </QueryState>

      {day && <BoardSheet day={day} board={board} />}
      {dateSheet.visible && <DateSheet {...dates} onClose={dateSheet.close} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { width: 390, maxWidth: '54%' },
  stepper: { width: 250 },
});
