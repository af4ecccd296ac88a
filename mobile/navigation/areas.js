import * as auth from '../app/auth';
import * as billing from '../app/billing';
import * as campaigns from '../app/campaigns';
import * as catalog from '../app/catalog';
import * as customers from '../app/customers';
import * as dashboard from '../app/dashboard';
import * as driver from '../app/driver';
import * as enrollment from '../app/enrollment';
import * as fleet from '../app/fleet';
import * as giftCards from '../app/gift-cards';
import * as help from '../app/help';
import * as imports from '../app/imports';
import * as messages from '../app/messages';
import * as notifications from '../app/notifications';
import * as onboarding from '../app/onboarding';
import * as places from '../app/places';
import * as portal from '../app/portal';
import * as referrals from '../app/referrals';
import * as routes from '../app/routes';
import * as schedule from '../app/schedule';
import * as settings from '../app/settings';

/** The signed-in app's areas, in the order that menus list them. */
export const areas = {
  dashboard,
  routes,
  schedule,
  fleet,
  driver,
  portal,
  customers,
  onboarding,
  messages,
  notifications,
  billing,
  enrollment,
  campaigns,
  referrals,
  giftCards,
  catalog,
  places,
  imports,
  settings,
  help,
  auth,
};
