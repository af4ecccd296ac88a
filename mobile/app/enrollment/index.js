import { msg } from '@curbloop/domain/language';
import { OFFICE, OWNER } from '@curbloop/domain/roles';

import { Enrollment } from './Enrollment';
import { EnrollmentSettings } from './EnrollmentSettings';
import { EnrollmentPreview, PhoneOrder } from './OfficeWizards';

export const screens = [
  {
    name: 'Enrollment',
    path: 'enrollment',
    component: Enrollment,
    roles: OFFICE,
    title: msg('Enrollment'),
    menu: {
      group: 'growth',
      icon: 'account-plus-outline',
      hint: msg('Sign-up link, phone orders and the waitlist'),
    },
  },
  {
    name: 'EnrollmentSettings',
    path: 'enrollment/settings',
    component: EnrollmentSettings,
    roles: OWNER,
    title: msg('Sign-up settings'),
  },
  {
    name: 'EnrollmentPreview',
    path: 'enrollment/preview',
    component: EnrollmentPreview,
    roles: OFFICE,
    title: msg('Preview'),
  },
  {
    name: 'PhoneOrder',
    path: 'phone-order',
    component: PhoneOrder,
    roles: OFFICE,
    title: msg('Phone order'),
  },
];
