import { isServed, SERVED_STATUSES } from '@curbloop/domain/customers';
import { EXACT_SOURCES } from '@curbloop/domain/places/pins';
import sumBy from 'lodash/sumBy.js';
import { Op } from 'sequelize';

import { Customer, keptCountsByStatus } from '../../customers/index.js';

const APPROXIMATE = {
  status: SERVED_STATUSES,
  erasedAt: null,
  [Op.or]: [{ pinSource: null }, { pinSource: { [Op.notIn]: EXACT_SOURCES } }],
};

/** The ZIPs of the company's zones and served customers. */
export async function servedPostcodes(ctx) {
  const rows = await ctx.sql(
    `SELECT unnest(postcodes) AS postcode FROM zones
     WHERE company_id = $companyId AND NOT archived
     UNION
     SELECT postcode FROM customers
     WHERE company_id = $companyId AND status IN ('active', 'paused')
       AND erased_at IS NULL
     ORDER BY postcode`,
  );

  return rows.map((row) => row.postcode);
}

/** A page of the served homes that need a pin, and how many do and don't. */
export async function approximatePins(ctx, { cursor, limit }) {
  const customers = Customer.of(ctx);

  const [page, everyone, approximate] = await Promise.all([
    customers.page({
      where: APPROXIMATE,
      attributes: ['id', 'name', 'address', 'lat', 'lng', 'pinSource'],
      raw: true,
      by: ['name'],
      cursor,
      limit,
    }),
    keptCountsByStatus(ctx),
    customers.count({ where: APPROXIMATE }),
  ]);

  const served = sumBy(everyone.filter(isServed), 'count');

  return { ...page, approximate, exact: served - approximate };
}
