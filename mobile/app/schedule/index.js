import { msg } from '@curbloop/domain/language';
import {
  CUSTOMER,
  OFFICE,
  OFFICE_OR_CUSTOMER,
  OWNER,
} from '@curbloop/domain/roles';

import { Calendar } from './Calendar';
import { Jobs } from './Jobs';
import { Overdue } from './Overdue';
import { PriceChanges } from './PriceChanges';
import { Reschedule } from './Reschedule';
import { SkipReasons } from './SkipReasons';
import { Visit } from './Visit';
import { Visits } from './Visits';

export const screens = [
  {
    name: 'Calendar',
    path: 'calendar',
    component: Calendar,
    roles: OFFICE,
    title: msg('Calendar'),
    menu: {
      group: 'work',
      order: -1,
      icon: 'calendar-month-outline',
      hint: msg('Visits, holidays and weather days'),
    },
  },
  {
    name: 'Jobs',
    path: 'jobs',
    component: Jobs,
    roles: OFFICE,
    title: msg('Visits'),
  },
  {
    name: 'Visit',
    path: 'jobs/:id',
    component: Visit,
    roles: OFFICE,
    title: msg('Visit'),
  },
  {
    name: 'Overdue',
    path: 'overdue',
    component: Overdue,
    roles: OFFICE,
    title: msg('Overdue'),
  },
  {
    name: 'Reschedule',
    path: 'reschedule',
    component: Reschedule,
    roles: OFFICE_OR_CUSTOMER,
    title: msg('Reschedule'),
  },
  {
    name: 'Visits',
    path: 'visits',
    component: Visits,
    roles: CUSTOMER,
    title: msg('Visits'),
  },
  {
    name: 'SkipReasons',
    path: 'settings/skip-reasons',
    component: SkipReasons,
    roles: OWNER,
    title: msg('Skip reasons'),
    menu: {
      group: 'priceSettings',
      icon: 'debug-step-over',
      tone: 'warning',
      hint: msg('With their fees and photos'),
    },
  },
  {
    name: 'PriceChanges',
    path: 'settings/price-changes',
    component: PriceChanges,
    roles: OWNER,
    title: msg('Price changes'),
    menu: {
      group: 'priceSettings',
      icon: 'tag-arrow-up-outline',
      tone: 'violet',
      hint: msg('A new price for existing customers'),
    },
  },
];
