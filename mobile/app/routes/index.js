import { msg } from '@curbloop/domain/language';
import { OFFICE } from '@curbloop/domain/roles';

import { Routes } from './Routes';

export const screens = [
  {
    name: 'Routes',
    path: 'routes',
    component: Routes,
    roles: OFFICE,
    title: msg('Routes'),
  },
];
