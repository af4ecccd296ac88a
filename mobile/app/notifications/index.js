import { msg } from '@curbloop/domain/language';
import { OFFICE, OWNER, SIGNED_IN } from '@curbloop/domain/roles';

import { useDeviceNotifications } from '../../hooks/notifications';
import { AutomaticMessage } from './AutomaticMessage';
import { AutomaticMessages } from './AutomaticMessages';
import { Notifications } from './Notifications';
import { Undelivered } from './Undelivered';

export { Bell } from './Bell';

export function Background() {
  useDeviceNotifications();

  return null;
}

export const screens = [
  {
    name: 'Notifications',
    path: 'notifications',
    component: Notifications,
    roles: SIGNED_IN,
    title: msg('Notifications'),
  },
  {
    name: 'AutomaticMessages',
    path: 'settings/messages',
    component: AutomaticMessages,
    roles: OWNER,
    title: msg('Automatic messages'),
    menu: {
      group: 'messageSettings',
      icon: 'email-fast-outline',
      hint: msg('Welcome, reminders and receipts'),
    },
  },
  {
    name: 'AutomaticMessage',
    path: 'settings/messages/:kind',
    component: AutomaticMessage,
    roles: OWNER,
    title: msg('Automatic message'),
  },
  {
    name: 'Undelivered',
    path: 'undelivered',
    component: Undelivered,
    roles: OFFICE,
    title: msg('Undelivered messages'),
    menu: {
      group: 'messageSettings',
      icon: 'email-alert-outline',
      tone: 'warning',
      hint: msg('Emails and texts that failed or are waiting'),
    },
  },
];
