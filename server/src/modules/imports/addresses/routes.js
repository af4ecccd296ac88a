import { OFFICE, OWNER } from '@curbloop/domain/roles';
import { listQuery } from '@curbloop/domain/schemas/fields';
import { ADDRESS_FILE_LIMITS } from '@curbloop/domain/schemas/places';

import { route } from '#platform';

import { listAddressFiles, presentAddressFile } from '../../places/index.js';
import { refuseFile } from '../files/problem.js';
import { approximatePins, servedPostcodes } from './coverage.js';
import { importAddresses } from './import-addresses.js';

export const addressRoutes = [
  route('POST /companies/:companyId/address-points', {
    summary: "Import a county's address file, and place customers with it",
    roles: OWNER,
    upload: { maxBytes: ADDRESS_FILE_LIMITS.megabytes * 2 ** 20 },
    limit: { name: 'address-files', points: 30, seconds: 600 },
    transaction: false,
    handle: (ctx, { file }) => importAddresses(ctx, file).catch(refuseFile),
  }),

  route('GET /companies/:companyId/address-points', {
    summary: 'List the address files, and the ZIP codes that they should cover',
    roles: OFFICE,

    async handle(ctx) {
      return {
        files: (await listAddressFiles(ctx)).map(presentAddressFile),
        postcodes: await servedPostcodes(ctx),
      };
    },
  }),

  route('GET /companies/:companyId/customers/approximate-pins', {
    summary: 'List the active and paused customers whose pin is approximate',
    roles: OFFICE,
    query: listQuery(),
    handle: (ctx, { query }) => approximatePins(ctx, query),
  }),
];
