import { msg } from '@curbloop/domain/language';

import { Gift } from './Gift';

export const screens = [
  {
    name: 'Gift',
    path: 'gift/:slug',
    component: Gift,
    title: msg('Gift card'),
  },
];
