import { id } from '@curbloop/domain/schemas/fields';

import { notFound, Refusal, refused } from '../errors.js';
import { t } from '../language.js';

const MAX_DEPTH = 12;

/** PostgreSQL stores neither NUL nor half of an emoji. */
function findUnstorable(value, path = []) {
  if (typeof value === 'string') {
    const isStorable = value.isWellFormed() && !value.includes('\0');

    return isStorable
      ? null
      : { path, message: t("This has a character that can't be saved") };
  }

  if (value === null || typeof value !== 'object') return null;

  if (path.length === MAX_DEPTH) {
    return { path, message: t('This is nested too deeply') };
  }

  for (const [key, item] of Object.entries(value)) {
    const found = findUnstorable(key) ?? findUnstorable(item, [...path, key]);

    if (found) return found;
  }

  return null;
}

function invalid(issues) {
  const fields = Object.fromEntries(
    issues.toReversed().map(({ path, message }) => [path.join('.'), message]),
  );

  return refused('invalid', issues[0].message, { fields });
}

export function parseInput(schema, input) {
  if (!schema) return {};

  const unstorable = findUnstorable(input);

  if (unstorable) throw invalid([unstorable]);

  const { data, error } = schema.safeParse(input ?? {});

  if (!error) return data;

  throw invalid(
    error.issues
      .slice(0, 50)
      .map(({ path, message }) => ({ path, message: t(message) })),
  );
}

/** Any other body would pass for an empty one, and its choices be ignored. */
export function requireJson(req) {
  if (req.is('json') === false && req.get('Content-Length') !== '0') {
    throw new Refusal(
      415,
      'not_json',
      t('Send JSON, with the Content-Type application/json'),
    );
  }
}

export const isIdParameter = (name) => /^id$|Id$/.test(name);

/** An address that could name no record is a 404, like one that names none. */
export function parseParams(schema, params) {
  const hasBadId = Object.entries(params).some(
    ([name, value]) => isIdParameter(name) && !id.safeParse(value).success,
  );
  const parsed = schema?.safeParse(params);

  if (hasBadId || parsed?.error || findUnstorable(params)) throw notFound();

  return { ...params, ...parsed?.data };
}
