import { msg } from '@curbloop/domain/language';
import { OFFICE } from '@curbloop/domain/roles';

import { Customer } from './Customer';
import { Customers } from './Customers';

export const screens = [
  {
    name: 'Customers',
    path: 'customers',
    component: Customers,
    roles: OFFICE,
    title: msg('Customers'),
  },
  {
    name: 'Customer',
    path: 'customers/:id',
    component: Customer,
    roles: OFFICE,
    title: msg('Customer'),
  },
];
