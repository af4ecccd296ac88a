import { randomInt } from 'node:crypto';

import { drawCode } from '@curbloop/domain/codes';

const LENGTH = 8;

/** That many codes which no customer of the company has. */
export async function newReferralCodes(ctx, count) {
  const codes = new Set();

  while (codes.size < count) {
    while (codes.size < count) codes.add(drawCode(LENGTH, randomInt));

    const taken = await ctx.sql(
      `SELECT referral_code AS code FROM customers
       WHERE company_id = $companyId AND referral_code = ANY($codes)`,
      { codes: [...codes] },
    );

    for (const { code } of taken) codes.delete(code);
  }

  return [...codes];
}
