import { firstChangeableDate } from '@curbloop/domain/schedule/calendar';

import { useMe, useNow } from '../data';

/** The first date on which a customer may still change a visit. */
export const useCutoffDate = () =>
  firstChangeableDate(useNow(), useMe().company.timeZone);
