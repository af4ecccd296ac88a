import { OFFICE, OWNER } from '@curbloop/domain/roles';
import {
  catalogQuery,
  zoneChanges,
  zoneInput,
} from '@curbloop/domain/schemas/catalog';

import { route } from '#platform';

import { Zone } from './models.js';
import { presentZone } from './presenters.js';
import { changeZone, createZone } from './zones.js';

export const zoneRoutes = [
  route('GET /companies/:companyId/zones', {
    summary: 'List zones',
    roles: OFFICE,
    query: catalogQuery,

    async handle(ctx, { query: { cursor, limit, ...where } }) {
      const by = ['serviceWeekday', 'name'];
      const page = await Zone.of(ctx).page({ where, by, cursor, limit });

      return { ...page, items: page.items.map(presentZone) };
    },
  }),

  route('GET /companies/:companyId/zones/:id', {
    summary: 'Read a zone',
    roles: OFFICE,

    async handle(ctx, { params }) {
      return presentZone(await Zone.of(ctx).find(params.id));
    },
  }),

  route('POST /companies/:companyId/zones', {
    summary: 'Create a zone',
    roles: OWNER,
    body: zoneInput,
    status: 201,

    async handle(ctx, { body }) {
      return presentZone(await createZone(ctx, body));
    },
  }),

  route('PATCH /companies/:companyId/zones/:id', {
    summary: 'Edit or archive a zone',
    roles: OWNER,
    body: zoneChanges,

    async handle(ctx, { params, body }) {
      const zone = await Zone.of(ctx).find(params.id, { lock: true });

      return presentZone(await changeZone(ctx, zone, body));
    },
  }),
];
