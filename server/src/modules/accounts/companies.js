import { randomInt, randomUUID } from 'node:crypto';

import { isApproximate, mayReplace } from '@curbloop/domain/places/pins';
import { TEAM } from '@curbloop/domain/roles';

import { fieldError, t } from '#platform';

import { releaseReplacedPhoto, requirePhotos } from '../media/index.js';
import { geocode } from '../places/index.js';
import { access } from './access.js';
import { addMember } from './members.js';

const toSlug = (name) =>
  name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{Mark}'’]/gu, '')
    .match(/[a-z0-9]{1,20}/g)
    ?.slice(0, 4)
    .join('-') ?? 'company';

/** The slug comes from the name, with a number where that one is taken. */
async function insertCompany(ctx, company, suffix = '') {
  const [row] = await ctx.database.sql(
    `INSERT INTO companies (id, name, slug, time_zone, email, created_at)
     VALUES ($id, $name, $slug, $timeZone, $email, $now)
     ON CONFLICT (slug) DO NOTHING RETURNING id`,
    {
      ...company,
      id: randomUUID(),
      slug: toSlug(company.name) + suffix,
      now: ctx.now(),
    },
  );

  return row ?? insertCompany(ctx, company, `-${randomInt(1000, 10_000)}`);
}

export async function createCompany(rootCtx, input) {
  const { companyName, timeZone, name, email, password } = input;

  const { id } = await insertCompany(rootCtx, {
    name: companyName,
    timeZone,
    email,
  });
  const ctx = await access.enter(rootCtx, id);

  await ctx.emit('company.created', { company: ctx.company });

  const owner = await addMember(ctx, { name, email, password, role: 'owner' });

  await ctx.company.update({ ownerId: owner.login.id });

  return { company: ctx.company, ...owner };
}

async function placeDepot(ctx, { address, lat, lng }) {
  if (lat != null && lng != null) {
    return { address, lat, lng, pinSource: 'manual' };
  }

  const place = await geocode(ctx, address);

  if (place.lat === null) {
    throw fieldError(
      'address',
      'unknown_postcode',
      t(
        "We couldn't place that ZIP code. Check it, or set the pin on the map.",
      ),
    );
  }

  return {
    address,
    lat: place.lat,
    lng: place.lng,
    pinSource: place.pinSource,
  };
}

export async function changeCompany(ctx, { depot, ...changes }) {
  const { company } = ctx;
  const { logoPath } = company;

  await requirePhotos(ctx, [changes.logoPath]);

  company.set(changes);

  if (depot !== undefined) {
    company.set({ depot: depot && (await placeDepot(ctx, depot)) });
  }

  const changed = company.changed() || [];

  await company.save();
  await releaseReplacedPhoto(ctx, logoPath, company.logoPath);
  await ctx.emit('company.updated', { company, changed });
  await ctx.changed(['me'], { roles: TEAM });

  return company;
}

/** After an address file, moves the depot's pin to a better one. */
export async function placeDepotAgain(ctx) {
  const { depot } = ctx.company;

  if (!depot || !isApproximate(depot.pinSource)) return;

  const { address } = depot;
  const { pinSource } = await geocode(ctx, address);

  if (pinSource && mayReplace(depot.pinSource, pinSource)) {
    await changeCompany(ctx, { depot: { address } });
  }
}
