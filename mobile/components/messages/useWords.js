import { addDays, dateIn } from '@curbloop/domain/dates';
import { ROLE_THREADS } from '@curbloop/domain/messaging/threads';
import { summarize } from '@curbloop/domain/messaging/words';
import { useTranslation } from 'react-i18next';

import { useFormat, useMe, useToday } from '../../hooks/data';

/** Threads, messages and their times in words. */
export function useWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const today = useToday();

  function titleOf({ type, name, personId }) {
    if (type in ROLE_THREADS) return t(ROLE_THREADS[type].name);
    if (type !== 'route') return name;

    return personId === me.userId
      ? t('Dispatch')
      : t('Dispatch · {{name}}', { name });
  }

  function dayOf(date, style = 'long') {
    if (date === today) return t('Today');
    if (date === addDays(today, -1)) return t('Yesterday');

    return format.dateLabel(date, date > addDays(today, -300) ? style : 'full');
  }

  function whenOf(instant) {
    const date = dateIn(new Date(instant), me.company.timeZone);

    return date === today ? format.time(instant) : dayOf(date, 'short');
  }

  return {
    titleOf,
    dayOf,
    whenOf,
    summaryOf: (message) => summarize(message, { t, format }),
    senderOf: ({ senderId, senderName }) =>
      senderId === me.userId ? t('You') : (senderName ?? me.company.name),
  };
}
