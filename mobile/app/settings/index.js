import { msg } from '@curbloop/domain/language';
import { OWNER, SIGNED_IN, TEAM } from '@curbloop/domain/roles';

import { useRefused } from '../../hooks/outbox';
import { CompanyDetails } from './CompanyDetails';
import { ConnectedServices } from './ConnectedServices';
import { Devices } from './Devices';
import { More } from './More';
import { Outbox } from './Outbox';
import { Profile } from './Profile';
import { Settings } from './Settings';
import { Staff } from './Staff';

export const screens = [
  {
    name: 'More',
    path: 'more',
    component: More,
    roles: TEAM,
    title: msg('More'),
  },
  {
    name: 'Settings',
    path: 'settings',
    component: Settings,
    roles: SIGNED_IN,
    title: msg('Settings'),
    menu: {
      group: 'general',
      icon: 'cog-outline',
      tone: 'muted',
      hint: msg('Account, theme and language'),
      hintFor: { owner: msg('Company, staff and your account') },
    },
  },
  {
    name: 'CompanyDetails',
    path: 'settings/company',
    component: CompanyDetails,
    roles: OWNER,
    title: msg('Company details'),
    menu: {
      group: 'companySettings',
      order: -1,
      icon: 'storefront-outline',
      hint: msg('Name, logo, address and time zone'),
    },
  },
  {
    name: 'Staff',
    path: 'settings/staff',
    component: Staff,
    roles: OWNER,
    title: msg('Staff'),
    menu: {
      group: 'companySettings',
      order: -1,
      icon: 'account-hard-hat-outline',
      tone: 'info',
      hint: msg('Roles, trucks and invites'),
    },
  },
  {
    name: 'ConnectedServices',
    path: 'settings/services',
    component: ConnectedServices,
    roles: OWNER,
    title: msg('Connected services'),
    menu: {
      group: 'companySettings',
      icon: 'power-plug-outline',
      tone: 'violet',
      hint: msg('Payments, email and texts'),
    },
  },
  {
    name: 'Profile',
    path: 'settings/profile',
    component: Profile,
    roles: SIGNED_IN,
    title: msg('Profile and password'),
    menu: {
      group: 'ownSettings',
      order: -1,
      icon: 'account-outline',
      hint: msg('Your name, phone and sign-in'),
    },
  },
  {
    name: 'Devices',
    path: 'settings/devices',
    component: Devices,
    roles: SIGNED_IN,
    title: msg('Signed-in devices'),
    menu: {
      group: 'ownSettings',
      icon: 'devices',
      tone: 'info',
      hint: msg('Where your account is open'),
    },
  },
  {
    name: 'Outbox',
    path: 'settings/unsent',
    component: Outbox,
    roles: SIGNED_IN,
    title: msg('Unsent changes'),
    useBadge: () => useRefused().length,
    menu: {
      group: 'ownSettings',
      icon: 'cloud-sync-outline',
      tone: 'warning',
      hint: msg('What is waiting for a connection'),
    },
  },
];
