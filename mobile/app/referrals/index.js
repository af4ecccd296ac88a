import { msg } from '@curbloop/domain/language';
import { CUSTOMER, OFFICE } from '@curbloop/domain/roles';

import { Refer } from './Refer';
import { Referrals } from './Referrals';

const LOOK = { icon: 'account-heart-outline', tone: 'violet' };

export const screens = [
  {
    name: 'Referrals',
    path: 'referrals',
    component: Referrals,
    roles: OFFICE,
    title: msg('Referrals'),
    menu: {
      ...LOOK,
      group: 'growth',
      hint: msg('Rewards, codes and sign-ups'),
    },
  },
  {
    name: 'Refer',
    path: 'refer',
    component: Refer,
    roles: CUSTOMER,
    title: msg('Refer a friend'),
    menu: {
      ...LOOK,
      group: 'money',
      hint: msg('Your link, and who has used it'),
    },
  },
];
