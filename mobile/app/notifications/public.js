import { msg } from '@curbloop/domain/language';

import { Unsubscribe } from './Unsubscribe';

export const screens = [
  {
    name: 'Unsubscribe',
    path: 'unsubscribe/:slug/:token',
    component: Unsubscribe,
    title: msg('Unsubscribe'),
  },
];
