import { OFFICE, OWNER } from '@curbloop/domain/roles';
import {
  guideChanges,
  importedQuery,
  moveNoticesInput,
  queueQuery,
  remindersInput,
} from '@curbloop/domain/schemas/onboarding';

import { route } from '#platform';

import { guideChoices, readGuide } from '../guide.js';
import { countImported, listImported, sendMoveNotices } from '../imported.js';
import { presentQueueRow } from '../presenters.js';
import { listQueue, summarizeQueue } from '../queue.js';
import { remindNow } from '../reminders.js';

export const officeRoutes = [
  route('GET /companies/:companyId/onboarding', {
    summary: 'List new customers by first visit, with what holds each up',
    roles: OFFICE,
    query: queueQuery,

    async handle(ctx, { query }) {
      const page = await listQueue(ctx, query);

      return { ...page, items: page.items.map(presentQueueRow) };
    },
  }),

  route('GET /companies/:companyId/onboarding/summary', {
    summary: 'Count new customers by stage, and measure their first visits',
    roles: OFFICE,

    handle: summarizeQueue,
  }),

  route('POST /companies/:companyId/onboarding/reminders', {
    summary: 'Remind new customers of what is missing, once a day at most',
    roles: OFFICE,
    body: remindersInput,

    handle: (ctx, { body }) => remindNow(ctx, body.customerIds),
  }),

  route('GET /companies/:companyId/onboarding/imported', {
    summary: 'List imported customers, with who has added a card',
    roles: OFFICE,
    query: importedQuery,

    handle: (ctx, { query }) => listImported(ctx, query),
  }),

  route('GET /companies/:companyId/onboarding/imported/summary', {
    summary: 'Count imported customers: not told, waiting, and with a card',
    roles: OFFICE,

    handle: countImported,
  }),

  route('POST /companies/:companyId/onboarding/imported/notices', {
    summary: 'Tell imported customers of the move, and ask for their card',
    roles: OWNER,
    body: moveNoticesInput,

    handle: (ctx, { body }) => sendMoveNotices(ctx, body),
  }),

  route('GET /companies/:companyId/onboarding/guide', {
    summary: "Read a new owner's first steps",
    roles: OWNER,

    handle: readGuide,
  }),

  route('PATCH /companies/:companyId/onboarding/guide', {
    summary: "Tick off a step of the owner's guide, or hide the guide",
    roles: OWNER,
    body: guideChanges,

    async handle(ctx, { body }) {
      await guideChoices.change(ctx, body);

      return readGuide(ctx);
    },
  }),
];
