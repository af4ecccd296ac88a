import { screens as auth } from '../app/auth/public';
import { screens as enrollment } from '../app/enrollment/public';
import { screens as giftCards } from '../app/gift-cards/public';
import { screens as help } from '../app/help/public';
import { screens as notifications } from '../app/notifications/public';

export const publicScreens = [
  ...auth,
  ...enrollment,
  ...giftCards,
  ...help,
  ...notifications,
];
