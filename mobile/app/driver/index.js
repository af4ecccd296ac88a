import { msg } from '@curbloop/domain/language';
import { TEAM } from '@curbloop/domain/roles';

import { Finished } from './Finished';
import { Stop } from './Stop';
import { Today } from './Today';

export { Background } from './Background';
export { useCentreAction } from './useCentreAction';

export const screens = [
  {
    name: 'Today',
    path: 'today',
    component: Today,
    roles: TEAM,
    title: msg('Today'),
    menu: {
      group: 'work',
      label: msg('My route'),
      icon: 'steering',
      tone: 'violet',
      hint: msg('Drive a route yourself'),
    },
  },
  {
    name: 'Stop',
    path: 'today/:id',
    component: Stop,
    roles: TEAM,
    title: msg('Stop'),
  },
  {
    name: 'Finished',
    path: 'finished',
    component: Finished,
    roles: TEAM,
    title: msg('Finished'),
  },
];
