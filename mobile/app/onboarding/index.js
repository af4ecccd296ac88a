import { msg } from '@curbloop/domain/language';
import { CUSTOMER, OFFICE } from '@curbloop/domain/roles';

import { useUrgentCount } from '../../hooks/onboarding';
import { FirstClean } from './FirstClean';
import { ImportedCustomers } from './ImportedCustomers';
import { NewCustomer } from './NewCustomer';
import { Onboarding } from './Onboarding';
import { Setup } from './Setup';

export const screens = [
  {
    name: 'Onboarding',
    path: 'onboarding',
    component: Onboarding,
    roles: OFFICE,
    title: msg('Onboarding'),
    useBadge: useUrgentCount,
    menu: {
      group: 'work',
      icon: 'clipboard-check-outline',
      tone: 'violet',
      hint: msg('New customers, up to their first visit'),
    },
  },
  {
    name: 'ImportedCustomers',
    path: 'onboarding/imported',
    component: ImportedCustomers,
    roles: OFFICE,
    title: msg('Imported customers'),
  },
  {
    name: 'NewCustomer',
    path: 'onboarding/:customerId',
    component: NewCustomer,
    roles: OFFICE,
    title: msg('New customer'),
  },
  {
    name: 'Setup',
    path: 'setup',
    component: Setup,
    roles: CUSTOMER,
    title: msg('Finish setting up'),
  },
  {
    name: 'FirstClean',
    path: 'first-clean',
    component: FirstClean,
    roles: CUSTOMER,
    title: msg('Your first clean'),
  },
];
