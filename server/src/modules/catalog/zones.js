import { fieldError, t } from '#platform';

import { activeMembers } from '../accounts/index.js';
import { Zone } from './models.js';
import { presentZone } from './presenters.js';

/** The zones that are not archived. Several may share a postcode. */
export const openZones = (ctx) =>
  Zone.of(ctx).findAll({
    where: { archived: false },
    order: ['serviceWeekday', 'createdAt'],
  });

async function requireDriver(ctx, id) {
  if (id && (await activeMembers(ctx, { id })).length === 0) {
    throw fieldError(
      'usualDriverId',
      'invalid',
      t('Choose someone on the team'),
    );
  }
}

/** A listener may refuse the change, such as archiving a zone that is in use. */
async function announce(ctx, zone, previous) {
  await ctx.emit('zone.saved', { zone, previous });
  await ctx.changed(['zones']);

  return zone;
}

export async function createZone(ctx, input) {
  await requireDriver(ctx, input.usualDriverId);

  return announce(ctx, await Zone.of(ctx).create(input), null);
}

export async function changeZone(ctx, zone, changes) {
  const previous = presentZone(zone);

  await requireDriver(ctx, changes.usualDriverId);

  return announce(ctx, await zone.update(changes), previous);
}

export async function forgetUsualDriver(ctx, { member }) {
  await Zone.of(ctx).update(
    { usualDriverId: null },
    { where: { usualDriverId: member.id } },
  );
}
