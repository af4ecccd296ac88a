import { addMonths } from '@curbloop/domain/dates';
import { dotted } from '@curbloop/domain/facts';
import { msg } from '@curbloop/domain/language';
import {
  CANCEL_CAUSES,
  describeSkipReason,
  isOverdue,
  JOB_KINDS,
} from '@curbloop/domain/schedule/jobs';
import { useTranslation } from 'react-i18next';

import { useFormat, useToday } from '../../hooks/data';
import { useLayout } from '../../hooks/ui';

const STATES = {
  scheduled: { label: msg('Scheduled'), tone: 'info' },
  in_progress: { label: msg('In progress'), tone: 'violet' },
  overdue: { label: msg('Overdue'), tone: 'error' },
  done: { label: msg('Done'), tone: 'success' },
  skipped: { label: msg('Skipped'), tone: 'warning' },
  requested: { label: msg('Skipped'), tone: 'muted' },
  cancelled: { label: msg('Cancelled'), tone: 'muted' },
};

function stateOf(job, today) {
  if (isOverdue(job, today)) return STATES.overdue;

  return job.cancelCause === 'customer' ? STATES.requested : STATES[job.status];
}

function factsOf(job, t, format) {
  if (job.status === 'cancelled')
    return [t(CANCEL_CAUSES[job.cancelCause].label)];

  if (job.status === 'skipped') {
    return [
      describeSkipReason(job.skipReason, t),
      job.skipFeeCents > 0 &&
        t('{{fee}} fee', { fee: format.money(job.skipFeeCents) }),
    ];
  }

  return [
    job.kind === 'regular'
      ? job.isFirst && t('First visit')
      : t(JOB_KINDS[job.kind]),
    t('{{count}} bins', {
      count: job.binCount,
      defaultValue_one: '{{count}} bin',
    }),
    job.amountCents > 0 && format.money(job.amountCents),
    job.movedFrom &&
      t('Moved from {{date}}', { date: format.date(job.movedFrom, 'short') }),
  ];
}

/** An old visit needs its year, and a small phone has no room for full words. */
function dateStyleOf({ date }, today, isNarrow) {
  if (date < addMonths(today, -6)) return 'full';

  return isNarrow ? 'medium' : 'long';
}

/** A visit's `day`, its `pill` (a label and a tone), and a one-line `summary`. */
export function useVisitWords(job) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { isNarrow } = useLayout();
  const { label, tone } = stateOf(job, today);

  return {
    day: format.dateLabel(job.date, dateStyleOf(job, today, isNarrow)),
    pill: { label: t(label), tone },
    summary: dotted(...factsOf(job, t, format)),
  };
}
