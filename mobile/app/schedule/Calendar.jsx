import { addDays, daysBetween, weekdayOf } from '@curbloop/domain/dates';
import { coversDate } from '@curbloop/domain/schedule/calendar';
import { useTranslation } from 'react-i18next';

import { CalendarGrid } from '../../components/schedule';
import {
  Banner,
  Button,
  Card,
  Columns,
  IconButton,
  QueryState,
  Screen,
  Skeleton,
  Stack,
} from '../../components/ui';
import { useFormat, useToday } from '../../hooks/data';
import { useCalendar, useDateParam } from '../../hooks/schedule';
import { ClosuresCard } from './ClosuresCard';
import { DayCard } from './DayCard';

const WEEKS = 5;
const PAGE_DAYS = WEEKS * 7;

/** The page that holds a date. The first page starts with this week. */
function pageOf(date, today) {
  const sunday = addDays(today, -weekdayOf(today));
  const page = Math.floor(daysBetween(sunday, date) / PAGE_DAYS);
  const fromDate = addDays(sunday, page * PAGE_DAYS);

  return { fromDate, toDate: addDays(fromDate, PAGE_DAYS - 1) };
}

export function Calendar({ route, navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const date = useDateParam(route);
  const today = useToday();
  const range = pageOf(date, today);
  const showsToday = coversDate(range, today);
  const calendar = useCalendar(range);

  const select = (day) => navigation.setParams({ date: day });

  return (
    <Screen
      title={t('Calendar')}
      subtitle={`${format.date(range.fromDate, 'short')} – ${format.date(range.toDate, 'full')}`}
      width="wide"
      onRefresh={calendar.refetch}
      actions={
        <>
          <IconButton
            icon="chevron-left"
            label={t('Earlier weeks')}
            onPress={() => select(addDays(date, -PAGE_DAYS))}
          />
          <IconButton
            icon="chevron-right"
            label={t('Later weeks')}
            onPress={() => select(addDays(date, PAGE_DAYS))}
          />
        </>
      }
    >
      <QueryState query={calendar}>
        {({ days, closures, overdueCount }) => (
          <>
            {overdueCount > 0 && (
              <Banner
                tone="error"
                icon="calendar-alert"
                message={t('{{count}} visits are overdue', {
                  count: overdueCount,
                  defaultValue_one: '{{count}} visit is overdue',
                })}
                action={{
                  label: t('Review'),
                  onPress: () => navigation.navigate('Overdue'),
                }}
              />
            )}

            {showsToday &&
              !calendar.isPlaceholderData &&
              days.length + closures.length === 0 && (
                <Banner
                  icon="calendar-plus"
                  message={t('Visits show here once a customer is on a plan.')}
                  action={{
                    label: t('Open Customers'),
                    onPress: () => navigation.navigate('Customers'),
                  }}
                />
              )}

            <Columns weights={[7, 3]}>
              <Card padded={false}>
                <Stack padding="sm">
                  <CalendarGrid
                    fromDate={range.fromDate}
                    weeks={WEEKS}
                    days={days}
                    closures={closures}
                    isLoading={calendar.isPlaceholderData}
                    selected={date}
                    onSelect={select}
                  />

                  {!showsToday && (
                    <Button
                      variant="quiet"
                      size="small"
                      icon="calendar-today"
                      label={t('Back to today')}
                      onPress={() => select(undefined)}
                    />
                  )}
                </Stack>
              </Card>

              <Stack gap="lg">
                {calendar.isPlaceholderData ? (
                  <Skeleton rows={2} />
                ) : (
                  <DayCard
                    date={date}
                    day={days.find((day) => day.date === date)}
                    closures={closures.filter((closure) =>
                      coversDate(closure, date),
                    )}
                  />
                )}
                <ClosuresCard date={date} />
              </Stack>
            </Columns>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
