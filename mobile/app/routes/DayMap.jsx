import { idsOf } from '@curbloop/domain/routing/stops';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MapView, stopMarker } from '../../components/map';
import { StopRow } from '../../components/routes';
import {
  Card,
  Chips,
  IconButton,
  Stack,
  Text,
  useBottomClearance,
} from '../../components/ui';
import { useAddressDots } from '../../hooks/places';
import { useFullStop } from '../../hooks/routes';
import { space } from '../../styles';

const ZOOM_BUTTONS_WIDTH = 64;

function markersOf(groups, openId, picked) {
  const ticked = new Set(picked);

  return groups.flatMap(({ id, isRoute, color, stops }) =>
    stops.map((stop, index) =>
      stopMarker(stop, {
        color,
        number: isRoute && id === openId && !picked ? index + 1 : undefined,
        icon: ticked.has(stop) ? 'check-bold' : undefined,
      }),
    ),
  );
}

const linesOf = (groups, openId) =>
  groups
    .filter((group) => group.isRoute)
    .map(({ id, color, stops }) => ({
      id,
      color,
      stopIds: idsOf(stops),
      isFaint: openId !== null && id !== openId,
    }));

function isByPostcode(groups) {
  const stops = groups.flatMap((group) => group.stops);
  const atCentre = stops.filter((stop) => stop.pinSource === 'postcode');

  return atCentre.length > stops.length / 2;
}

/** With `showsTrucks`, chips stand in for the list that a phone has put away. */
export function DayMap({ day, board, showsTrucks }) {
  const { t } = useTranslation();
  const dots = useAddressDots();
  const marginBottom = useBottomClearance();

  const { groups, openId, picked, focusId } = board;
  const stops = useMemo(
    () => markersOf(groups, openId, picked),
    [groups, openId, picked],
  );
  const lines = useMemo(() => linesOf(groups, openId), [groups, openId]);
  const focused = board.locate(focusId);
  const focusedStop = useFullStop(focused?.stop);

  return (
    <Stack flex style={{ marginBottom }}>
      {showsTrucks && (
        <Chips
          label={t('Truck')}
          value={openId}
          onChange={board.open}
          options={groups.map((group) => ({
            value: group.id,
            label: group.truckName ?? t('Unassigned'),
            count: group.stops.length,
          }))}
        />
      )}

      <View style={styles.fill}>
        <MapView
          label={t('Map of the routes')}
          stops={stops}
          lines={lines}
          depot={day.depot}
          dots={dots}
          selectedId={focusId}
          fitKey={day.date}
          onPressStop={(id) => board.press(id, board.locate(id).group.id)}
          onPressMap={board.blur}
          style={styles.fill}
        />

        {focused && (
          <Card padded={false} style={styles.callout}>
            <StopRow
              stop={focusedStop}
              number={focused.group.isRoute ? focused.number : undefined}
              color={focused.group.color}
              after={
                <IconButton
                  icon="close"
                  label={t('Close')}
                  onPress={board.blur}
                />
              }
              onPress={() => board.showSheet('stop', focusId)}
              onMenu={() => board.showSheet('stop', focusId)}
            />
          </Card>
        )}
      </View>

      {isByPostcode(groups) && (
        <Text variant="caption" tone="muted" align="center">
          {t(
            'Stops are drawn around the middle of their ZIP code until they have pins.',
          )}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  callout: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    right: ZOOM_BUTTONS_WIDTH,
    maxWidth: 380,
  },
});
