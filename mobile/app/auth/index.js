import { msg } from '@curbloop/domain/language';
import { SIGNED_IN } from '@curbloop/domain/roles';

import { NotFound } from './NotFound';

export const screens = [
  {
    name: 'NotFound',
    path: '*',
    component: NotFound,
    roles: SIGNED_IN,
    title: msg('Page not found'),
  },
];
