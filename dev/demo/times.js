import { dateIn, instantAt } from '@curbloop/domain/dates';

import { DEMO } from './logins.js';

/** The instant at which the demo company's clocks show `HH:mm` on a date. */
export const timeOn = (date, time) => instantAt(date, time, DEMO.timeZone);

/** The demo company's date at an instant. */
export const dayOf = (instant) => dateIn(instant, DEMO.timeZone);
