import { msg } from '@curbloop/domain/language';

import { Join } from './Wizard';

export const screens = [
  {
    name: 'Join',
    path: 'join/:slug',
    component: Join,
    title: msg('Sign up for bin cleaning'),
  },
];
