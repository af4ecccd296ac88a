import { addDays } from '@curbloop/domain/dates';
import { coversDate } from '@curbloop/domain/schedule/calendar';
import { Fragment } from 'react';

import { useFormat, useToday } from '../../hooks/data';
import { Divider, Row, Stack, Text } from '../ui';
import { DayCell } from './DayCell';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** Whole weeks from the Sunday `fromDate`, with each day's stops. */
export function CalendarGrid({
  fromDate,
  weeks,
  days,
  closures,
  isLoading,
  selected,
  onSelect,
}) {
  const format = useFormat();
  const today = useToday();

  const renderDay = (date) => (
    <DayCell
      key={date}
      date={date}
      today={today}
      day={days.find((day) => day.date === date)}
      closure={closures.find((closure) => coversDate(closure, date))}
      isLoading={isLoading}
      selected={date === selected}
      onPress={() => onSelect(date)}
    />
  );

  return (
    <Stack gap="xs">
      <Row gap="none">
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} variant="tag" tone="muted" align="center" flex>
            {format.weekdayLabel(weekday, 'short')}
          </Text>
        ))}
      </Row>

      {Array.from({ length: weeks }, (_, week) => (
        <Fragment key={week}>
          <Divider />

          <Row gap="none" align="stretch">
            {WEEKDAYS.map((weekday) =>
              renderDay(addDays(fromDate, week * 7 + weekday)),
            )}
          </Row>
        </Fragment>
      ))}
    </Stack>
  );
}
