import { msg } from '@curbloop/domain/language';
import { OFFICE } from '@curbloop/domain/roles';

import { Addresses } from './Addresses';

export const screens = [
  {
    name: 'Addresses',
    path: 'addresses',
    component: Addresses,
    roles: OFFICE,
    title: msg('Addresses'),
    menu: {
      group: 'dataSettings',
      icon: 'map-marker-multiple-outline',
      tone: 'info',
      hint: msg('Your county address file, and pins to fix'),
    },
  },
];
