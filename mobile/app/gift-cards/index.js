import { msg } from '@curbloop/domain/language';
import { OFFICE, OWNER } from '@curbloop/domain/roles';

import { GiftCard } from './GiftCard';
import { GiftCards } from './GiftCards';
import { PrintedCards } from './PrintedCards';

export const screens = [
  {
    name: 'GiftCards',
    path: 'gift-cards',
    component: GiftCards,
    roles: OFFICE,
    title: msg('Gift cards'),
    menu: {
      group: 'growth',
      icon: 'gift-outline',
      tone: 'warning',
      hint: msg('Emailed and printed cards'),
    },
  },
  {
    name: 'PrintedCards',
    path: 'gift-cards/printed',
    component: PrintedCards,
    roles: OWNER,
    title: msg('Printed cards'),
  },
  {
    name: 'GiftCard',
    path: 'gift-cards/:id',
    component: GiftCard,
    roles: OFFICE,
    title: msg('Gift card'),
  },
];
