import { msg } from '@curbloop/domain/language';

import { fieldError, t } from '#platform';

export const excerpt = (text, max = 80) =>
  text.length > max ? `${text.slice(0, max).toWellFormed()}…` : text;

/**
 * Something wrong with a file, or with one of its cells. The message is a
 * translation key, and `values` fills it in.
 */
export class Problem extends Error {
  constructor(message, values = {}) {
    super(message);
    this.values = values;
  }

  /** In the caller's language, with long cells shortened. */
  explain() {
    const values = Object.entries(this.values).map(([name, value]) => [
      name,
      excerpt(String(value)),
    ]);

    return t(this.message, Object.fromEntries(values));
  }
}

export const unreadableRow = (row) =>
  new Problem(
    msg(
      'Row {{row}} could not be read. It may have a quote that is never closed.',
    ),
    { row },
  );

/** Passes an error on, turning a problem with the whole file into a refusal. */
export function refuseFile(error) {
  throw error instanceof Problem
    ? fieldError('file', 'unusable_file', error.explain())
    : error;
}
