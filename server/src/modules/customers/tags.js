import { isDeepStrictEqual } from 'node:util';

import { uniqueTags } from '@curbloop/domain/customers';
import { MAX_TAGS } from '@curbloop/domain/schemas/customers';

import { fieldError, t } from '#platform';

import { recordActivity } from './activity.js';
import { announceCustomers } from './announce.js';
import { describeChanges } from './change-activity.js';
import { listTags } from './kept-counts.js';
import { Customer } from './models.js';

const keyOf = (tag) => tag.toLowerCase();

/** "vip" becomes "VIP" where that is in use, so that one filter finds both. */
export async function spellAsKnown(ctx, tags) {
  if (!tags?.length) return tags;

  const known = (await listTags(ctx)).map(({ name }) => name);

  return tags.map(
    (tag) => known.find((name) => keyOf(name) === keyOf(tag)) ?? tag,
  );
}

/** Adds and removes tags, and gives how many customers that changed. */
export async function tagCustomers(ctx, ids, { add, remove }) {
  const added = await spellAsKnown(ctx, add);
  const removed = new Set(remove.map(keyOf));

  const rows = await ctx.sql(
    `SELECT id, tags FROM customers
     WHERE company_id = $companyId AND id = ANY($ids)
     ORDER BY id FOR NO KEY UPDATE`,
    { ids },
  );

  const edits = rows
    .map(({ id, tags }) => ({
      id,
      before: tags,
      tags: uniqueTags([
        ...tags.filter((tag) => !removed.has(keyOf(tag))),
        ...added,
      ]),
    }))
    .filter(({ before, tags }) => !isDeepStrictEqual(before, tags));

  if (edits.some(({ tags }) => tags.length > MAX_TAGS)) {
    throw fieldError(
      'add',
      'too_many_tags',
      t('A customer can have up to 30 tags'),
    );
  }

  await Customer.of(ctx).updateEach(
    edits.map(({ id, tags }) => ({ id, tags })),
  );

  await recordActivity(
    ctx,
    edits.flatMap((edit) => describeChanges(edit, { tags: edit.before })),
  );
  await announceCustomers(ctx, []);

  return edits.length;
}
