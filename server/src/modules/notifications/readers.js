import { createFormat } from '@curbloop/domain/format';
import { LANGUAGES } from '@curbloop/domain/language';

import { translatorFor } from '#platform';

/** What it takes to write to someone in their language. */
export const readerIn = (ctx, language) => ({
  language,
  t: translatorFor(language),
  format: createFormat(language, ctx.company.timeZone),
});

/** A Map of readers by user id. Closed logins are left out. */
export async function readersOf(ctx, { roles = [], userIds = [] }) {
  const logins = await ctx.sql(
    `SELECT id, language FROM logins
     WHERE company_id = $companyId AND active AND id = ANY(
       $userIds::uuid[] || ARRAY(
         SELECT user_id FROM members
         WHERE company_id = $companyId AND role = ANY($roles::text[])))`,
    { roles, userIds },
  );
  const readers = new Map(
    LANGUAGES.map((language) => [language, readerIn(ctx, language)]),
  );

  return new Map(logins.map(({ id, language }) => [id, readers.get(language)]));
}

/** Takes a value, or a function that words it for a reader. */
export const wordFor = (reader, value) =>
  typeof value === 'function' ? value(reader) : value;
