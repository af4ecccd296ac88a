import { msg } from '@curbloop/domain/language';
import { OFFICE, OWNER } from '@curbloop/domain/roles';

import { Dashboard } from './Dashboard';
import { ExportData } from './ExportData';

export const screens = [
  {
    name: 'Dashboard',
    path: 'dashboard',
    component: Dashboard,
    roles: OFFICE,
    title: msg('Dashboard'),
  },
  {
    name: 'ExportData',
    path: 'settings/export',
    component: ExportData,
    roles: OWNER,
    title: msg('Export your data'),
    menu: {
      group: 'dataSettings',
      order: 1,
      icon: 'folder-download-outline',
      tone: 'info',
      hint: msg('Every record, as spreadsheets'),
    },
  },
];
