import { msg } from '@curbloop/domain/language';

import { AnswerTicket } from './AnswerTicket';

export const screens = [
  {
    name: 'AnswerTicket',
    path: 'support/:slug/:token',
    component: AnswerTicket,
    title: msg('Support ticket'),
  },
];
