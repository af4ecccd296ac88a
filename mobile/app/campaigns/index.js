import { msg } from '@curbloop/domain/language';
import { OWNER } from '@curbloop/domain/roles';

import { Campaign } from './Campaign';
import { Campaigns } from './Campaigns';

export const screens = [
  {
    name: 'Campaigns',
    path: 'campaigns',
    component: Campaigns,
    roles: OWNER,
    title: msg('Campaigns'),
    menu: {
      group: 'growth',
      icon: 'bullhorn-outline',
      tone: 'warning',
      hint: msg('Drip emails and texts, and postcards'),
    },
  },
  {
    name: 'Campaign',
    path: 'campaigns/:id',
    component: Campaign,
    roles: OWNER,
    title: msg('Campaign'),
  },
];
