import { msg } from '@curbloop/domain/language';
import { OFFICE } from '@curbloop/domain/roles';

import { Plans } from './Plans';

export const screens = [
  {
    name: 'Plans',
    path: 'plans',
    component: Plans,
    roles: OFFICE,
    title: msg('Plans & Zones'),
    menu: {
      group: 'money',
      icon: 'tag-outline',
      hint: msg('Prices, service days and the depot'),
    },
  },
];
