import { BATCH_AUDIENCES } from '@curbloop/domain/campaigns/postcards';
import { dotted } from '@curbloop/domain/facts';

import { CHANNEL_LOOKS } from './looks';

const METRES_IN_TEN_FEET = 3.048;

export const describeStep = ({ delayDays, channel }, t) =>
  dotted(
    delayDays === 0 ? t('Right away') : t('Day {{day}}', { day: delayDays }),
    t(CHANNEL_LOOKS[channel].label),
  );

export const describeReach = (metres, t, format) =>
  t('{{feet}} ft', {
    feet: format.number(Math.round(metres / METRES_IN_TEN_FEET) * 10),
  });

export const describeAudience = ({ audience, metres }, t, format) =>
  audience === 'neighbors'
    ? t('Neighbors within {{distance}}', {
        distance: describeReach(metres, t, format),
      })
    : t(BATCH_AUDIENCES[audience].label);

export const describeCards = (count, t, format) =>
  t('{{number}} cards', {
    count,
    number: format.number(count),
    defaultValue_one: '{{number}} card',
  });

export const describeSignUps = (count, t) =>
  t('{{count}} sign-ups', { count, defaultValue_one: '{{count}} sign-up' });
