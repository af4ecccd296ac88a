import { msg } from '@curbloop/domain/language';
import { OFFICE } from '@curbloop/domain/roles';

import { Fleet } from './Fleet';

export const screens = [
  {
    name: 'Fleet',
    path: 'fleet',
    component: Fleet,
    roles: OFFICE,
    title: msg('Fleet Map'),
    menu: {
      group: 'work',
      order: -1,
      icon: 'truck-outline',
      tone: 'info',
      hint: msg('Where each truck is, and how far along'),
    },
  },
];
