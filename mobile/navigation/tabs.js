import { msg } from '@curbloop/domain/language';

/** The stack screen that holds the tabs. */
export const TABS = 'Tabs';

const OFFICE_TABS = ['Dashboard', 'Customers', 'Routes', 'Messages', 'More'];

/** The third is the raised button. A driver's is an action, not a screen. */
export const TABS_BY_ROLE = {
  owner: OFFICE_TABS,
  staff: OFFICE_TABS,
  driver: ['Today', 'Finished', null, 'Messages', 'More'],
  customer: ['Home', 'Visits', 'Reschedule', 'Messages', 'Account'],
};

const outlined = (label, icon) => ({
  label,
  icon: `${icon}-outline`,
  activeIcon: icon,
});
const plain = (label, icon) => ({ label, icon, activeIcon: icon });

export const TAB_LOOKS = {
  Dashboard: outlined(msg('Dashboard'), 'view-dashboard'),
  Customers: outlined(msg('Customers'), 'account-group'),
  Routes: plain(msg('Routes'), 'map-marker-path'),
  Messages: outlined(msg('Messages'), 'message'),
  More: plain(msg('More'), 'dots-horizontal'),
  Today: outlined(msg('Today'), 'truck'),
  Finished: outlined(msg('Finished'), 'check-circle'),
  Home: outlined(msg('Home'), 'home'),
  Visits: outlined(msg('Visits'), 'calendar-check'),
  Reschedule: outlined(msg('Reschedule'), 'calendar-sync'),
  Account: outlined(msg('Account'), 'account'),
};
