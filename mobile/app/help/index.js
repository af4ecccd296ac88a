import { msg } from '@curbloop/domain/language';
import { SIGNED_IN } from '@curbloop/domain/roles';

import { Help } from './Help';
import { Ticket } from './Ticket';

export const screens = [
  {
    name: 'Help',
    path: 'help',
    component: Help,
    roles: SIGNED_IN,
    title: msg('Help'),
    menu: {
      group: 'general',
      order: 1,
      icon: 'help-circle-outline',
      tone: 'info',
      hint: msg('Quick answers and support'),
    },
  },
  {
    name: 'Ticket',
    path: 'help/:id',
    component: Ticket,
    roles: SIGNED_IN,
    title: msg('Support ticket'),
  },
];
