import { fieldError } from '../errors.js';
import { t } from '../language.js';

const isKey = (value) => ['string', 'number'].includes(typeof value);

function parseCursor(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return null;
  }
}

/** The `length` sort keys of the row that the last page ended on, or null. */
export function decodeCursor(cursor, length) {
  if (!cursor) return null;

  const keys = parseCursor(cursor);

  if (!Array.isArray(keys) || keys.length !== length || !keys.every(isKey)) {
    throw fieldError('cursor', 'invalid', t('Load this list from the start'));
  }

  return keys;
}

/** Makes a page from a query that asked for `limit + 1` rows. */
export function toPage(rows, limit, sortKeys) {
  const items = rows.slice(0, limit);

  if (rows.length <= limit) return { items, nextCursor: null };

  const keys = JSON.stringify(sortKeys.map((key) => items.at(-1)[key]));

  return { items, nextCursor: Buffer.from(keys).toString('base64url') };
}

/** A LIKE pattern that finds the text anywhere, taking `%` and `_` as text. */
export const likePattern = (text) => `%${text.replace(/[\\%_]/g, '\\$&')}%`;
