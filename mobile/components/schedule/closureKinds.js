import { msg } from '@curbloop/domain/language';

export const CLOSURE_KINDS = {
  late: {
    label: msg('A day late'),
    hint: msg('For a holiday week. Every visit runs one day later.'),
    icon: 'calendar-arrow-right',
    tone: 'warning',
  },
  dropped: {
    label: msg('No visits'),
    hint: msg('For a winter shutdown. Visits are dropped and plans carry on.'),
    icon: 'snowflake',
    tone: 'info',
  },
};
