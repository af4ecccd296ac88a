import { zonesFor } from '@curbloop/domain/customers';
import { parsePhone } from '@curbloop/domain/schemas/fields';
import { Op } from 'sequelize';

import { openZones, presentZone } from '../catalog/index.js';
import { Customer } from '../customers/index.js';
import { parseAddress, suggestAddresses } from '../places/index.js';
import { firstVisitDates } from '../schedule/index.js';

const MOST_SHOWN = 3;
const DATES_OFFERED = 4;

async function findDuplicates(ctx, { addressKey, email, phone, exceptId }) {
  const clues = [
    { likeness: 'address', field: 'addressKey', value: addressKey },
    { likeness: 'email', field: 'email', value: email?.toLowerCase() },
    { likeness: 'phone', field: 'phone', value: phone && parsePhone(phone) },
  ].filter(({ value }) => value);

  if (clues.length === 0) return [];

  const customers = await Customer.of(ctx).findAll({
    where: {
      [Op.or]: clues.map(({ field, value }) => ({ [field]: value })),
      ...(exceptId && { id: { [Op.ne]: exceptId } }),
    },
    limit: MOST_SHOWN,
  });

  return customers.map((customer) => ({
    id: customer.id,
    name: customer.name,
    streetLine: customer.streetLine,
    status: customer.status,
    likeness: clues.find(({ field, value }) => customer[field] === value)
      .likeness,
  }));
}

const offerZones = async (ctx, postcode) =>
  Promise.all(
    zonesFor(await openZones(ctx), postcode).map(async (zone) => ({
      ...presentZone(zone),
      firstDates: await firstVisitDates(ctx, zone, { count: DATES_OFFERED }),
    })),
  );

/** What a half-filled form can be told: its zones, and who it may already be. */
export async function checkCustomer(ctx, { address, ...typed }) {
  const { problem, postcode, key } = parseAddress(address ?? '');
  const suggestions =
    problem && address ? await suggestAddresses(ctx, { q: address }) : [];

  return {
    postcode: problem ? null : postcode,
    zones: problem ? [] : await offerZones(ctx, postcode),
    suggestions: suggestions.slice(0, MOST_SHOWN),
    duplicates: await findDuplicates(ctx, { ...typed, addressKey: key }),
  };
}
