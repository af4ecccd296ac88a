import { msg } from '@curbloop/domain/language';
import { CUSTOMER } from '@curbloop/domain/roles';

import { Account } from './Account';
import { Home } from './Home';

export const screens = [
  {
    name: 'Home',
    path: 'home',
    component: Home,
    roles: CUSTOMER,
    title: msg('Home'),
  },
  {
    name: 'Account',
    path: 'account',
    component: Account,
    roles: CUSTOMER,
    title: msg('Account'),
  },
];
