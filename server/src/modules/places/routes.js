import { OFFICE, OWNER, SIGNED_IN } from '@curbloop/domain/roles';
import {
  dotsQuery,
  geocodeInput,
  suggestionQuery,
} from '@curbloop/domain/schemas/places';

import { PUBLIC, route } from '#platform';

import { presentAddressFile, removeAddressFile } from './address-files.js';
import { addressDots, suggestAddresses } from './address-points.js';
import { geocode } from './geocode.js';

export const placeRoutes = [
  route('POST /geocode', {
    summary: 'Place an address',
    roles: PUBLIC,
    signInIfAble: true,
    body: geocodeInput,
    limit: { name: 'geocode', points: 1200, seconds: 60, perProcess: true },
    transaction: false,

    async handle(ctx, { body }) {
      const { line, city, state, postcode, lat, lng, pinSource } =
        await geocode(ctx, body.address);

      return { address: line, city, state, postcode, lat, lng, pinSource };
    },
  }),

  route('GET /companies/:companyId/address-points/dots', {
    summary: 'Sample the known addresses, to draw them on a map',
    roles: SIGNED_IN,
    query: dotsQuery,
    handle: async (ctx, { query }) => ({ dots: await addressDots(ctx, query) }),
  }),

  route('GET /companies/:companyId/address-points/suggestions', {
    summary: 'Complete the start of an address',
    roles: OFFICE,
    query: suggestionQuery,

    async handle(ctx, { query }) {
      return { items: await suggestAddresses(ctx, query), nextCursor: null };
    },
  }),

  route('DELETE /companies/:companyId/address-files/:id', {
    summary: 'Remove an address file and its points',
    roles: OWNER,

    async handle(ctx, { params }) {
      return presentAddressFile(await removeAddressFile(ctx, params.id));
    },
  }),
];
