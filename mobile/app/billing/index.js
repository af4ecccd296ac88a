import { msg } from '@curbloop/domain/language';
import {
  CUSTOMER,
  OFFICE,
  OFFICE_OR_CUSTOMER,
  OWNER,
} from '@curbloop/domain/roles';

import { Billing } from './Billing';
import { Invoice } from './Invoice';
import { SalesTax } from './SalesTax';
import { Wallet } from './Wallet';

export const screens = [
  {
    name: 'Billing',
    path: 'billing',
    component: Billing,
    roles: OFFICE,
    title: msg('Billing'),
    menu: {
      group: 'money',
      icon: 'receipt-text-outline',
      hint: msg('Invoices, payments and exports'),
    },
  },
  {
    name: 'Invoice',
    path: 'invoices/:id',
    component: Invoice,
    roles: OFFICE_OR_CUSTOMER,
    title: msg('Invoice'),
  },
  {
    name: 'SalesTax',
    path: 'settings/sales-tax',
    component: SalesTax,
    roles: OWNER,
    title: msg('Sales tax'),
    menu: {
      group: 'priceSettings',
      icon: 'percent-outline',
      tone: 'warning',
      hint: msg('Your rate, and rates by zone'),
    },
  },
  {
    name: 'Wallet',
    path: 'wallet',
    component: Wallet,
    roles: CUSTOMER,
    title: msg('Wallet'),
    menu: {
      group: 'money',
      icon: 'wallet-outline',
      hint: msg('Invoices, payments and balances'),
    },
  },
];
