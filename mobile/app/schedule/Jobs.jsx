import { addDays } from '@curbloop/domain/dates';
import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/lists';
import { JobRow } from '../../components/schedule';
import {
  Chips,
  EmptyState,
  IconButton,
  Screen,
  SplitView,
  Stack,
} from '../../components/ui';
import { useFormat } from '../../hooks/data';
import { useCalendar, useDateParam, useJobs } from '../../hooks/schedule';
import { useLayout } from '../../hooks/ui';
import { VisitPage } from './Visit';

function StatusChips({ date, value, onChange }) {
  const { t } = useTranslation();
  const calendar = useCalendar({ fromDate: date, toDate: date });
  const day = calendar.data?.days.find((each) => each.date === date);

  return (
    <Chips
      label={t('Status')}
      value={value}
      onChange={onChange}
      options={[
        { value: undefined, label: t('All'), count: day?.stops },
        { value: 'pending', label: t('Pending'), count: day?.pending },
        { value: 'done', label: t('Done'), count: day?.done },
        { value: 'skipped', label: t('Skipped'), count: day?.skipped },
        { value: 'cancelled', label: t('Cancelled') },
      ]}
    />
  );
}

/** One day's visits, for the office. */
export function Jobs({ route, navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide } = useLayout();
  const date = useDateParam(route);
  const { status, jobId } = route.params ?? {};
  const jobs = useJobs(status ? { date, status } : { date, view: 'stops' });

  const step = (days) =>
    navigation.setParams({ date: addDays(date, days), jobId: undefined });
  const open = ({ id }) =>
    isWide
      ? navigation.setParams({ jobId: id })
      : navigation.navigate('Visit', { id });

  const list = (
    <PagedList
      label={t('Visits')}
      query={jobs}
      renderItem={({ item }) => (
        <JobRow
          job={item}
          selected={isWide && item.id === jobId}
          onPress={() => open(item)}
        />
      )}
      empty={
        <EmptyState
          icon="calendar-blank-outline"
          title={status ? t('No visits match') : t('No visits on this day')}
          message={status && t('Try another day or status.')}
          action={{
            label: t('Open the calendar'),
            onPress: () => navigation.navigate('Calendar', { date }),
          }}
        />
      }
    />
  );

  return (
    <Screen
      title={t('Visits')}
      subtitle={format.dateLabel(date)}
      width="wide"
      scroll={false}
      actions={
        <>
          <IconButton
            icon="chevron-left"
            label={t('Previous day')}
            onPress={() => step(-1)}
          />
          <IconButton
            icon="chevron-right"
            label={t('Next day')}
            onPress={() => step(1)}
          />
        </>
      }
    >
      <Stack flex>
        <StatusChips
          date={date}
          value={status}
          onChange={(next) => navigation.setParams({ status: next })}
        />

        <SplitView
          list={list}
          isEmpty={jobs.isEmpty}
          detail={jobId && <VisitPage id={jobId} />}
          placeholder={
            <EmptyState
              icon="trash-can-outline"
              title={t('Choose a visit')}
              message={t('Its photos, history and actions appear here.')}
            />
          }
        />
      </Stack>
    </Screen>
  );
}
