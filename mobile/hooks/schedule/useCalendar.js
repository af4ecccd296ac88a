import { msg } from '@curbloop/domain/language';
import {
  closurePreviewInput,
  dayMoveInput,
} from '@curbloop/domain/schemas/schedule';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { calendarApi } from '../../services/api/calendar';
import { useFormat } from '../data';
import { usePreview } from '../forms';
import { useScheduleAction } from './useScheduleAction';

export const useCalendar = (range) =>
  useQuery({
    queryKey: ['calendar', range],
    queryFn: () => calendarApi.get(range),
    placeholderData: keepPreviousData,
  });

// Typing the reason changes nothing about who is affected.
const dayMoveScope = dayMoveInput.transform((move) => ({
  ...move,
  reason: null,
}));

export const useDayMovePreview = (form) =>
  usePreview('day-move', calendarApi.previewDayMove, dayMoveScope, form);

export function useMoveDay() {
  const { t } = useTranslation();
  const format = useFormat();

  return useScheduleAction(calendarApi.moveDay, ({ visitCount, toDate }) =>
    t('{{count}} visits moved to {{date}}', {
      count: visitCount,
      date: format.date(toDate),
      defaultValue_one: '{{count}} visit moved to {{date}}',
    }),
  );
}

export const useClosures = () =>
  useQuery({ queryKey: ['closures'], queryFn: calendarApi.closures });

export const useClosurePreview = (form) =>
  usePreview('closure', calendarApi.previewClosure, closurePreviewInput, form);

export const useAddClosure = () =>
  useScheduleAction(calendarApi.addClosure, msg('Closure added'));

export const useRemoveClosure = () =>
  useScheduleAction(calendarApi.removeClosure, msg('Closure removed'));
