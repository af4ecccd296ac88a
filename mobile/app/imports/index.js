import { msg } from '@curbloop/domain/language';
import { OFFICE } from '@curbloop/domain/roles';

import { Import } from './Import';
import { ImportDetail } from './ImportDetail';

export const screens = [
  {
    name: 'Import',
    path: 'import',
    component: Import,
    roles: OFFICE,
    title: msg('Import customers'),
    menu: {
      group: 'dataSettings',
      icon: 'account-arrow-right-outline',
      tone: 'violet',
      hint: msg('From another system or a spreadsheet'),
    },
  },
  {
    name: 'ImportDetail',
    path: 'import/:id',
    component: ImportDetail,
    roles: OFFICE,
    title: msg('Import'),
  },
];
