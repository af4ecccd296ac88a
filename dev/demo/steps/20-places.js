import { storeAddressFile } from '@curbloop/server/modules/places';

import { homesByPostcode } from '../street-grid.js';

export async function seed({ ctx, size }) {
  await storeAddressFile(
    ctx,
    'county-addresses.csv',
    homesByPostcode(size).values(),
  );
}
