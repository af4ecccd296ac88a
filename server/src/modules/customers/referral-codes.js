import { randomInt } from 'node:crypto';

// Without 0, O, 1, I and L, which are misread for each other.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const LENGTH = 8;

const drawCode = () =>
  Array.from(
    { length: LENGTH },
    () => ALPHABET[randomInt(ALPHABET.length)],
  ).join('');

/** That many codes which no customer of the company has. */
export async function newReferralCodes(ctx, count) {
  const codes = new Set();

  while (codes.size < count) {
    while (codes.size < count) codes.add(drawCode());

    const taken = await ctx.sql(
      `SELECT referral_code AS code FROM customers
       WHERE company_id = $companyId AND referral_code = ANY($codes)`,
      { codes: [...codes] },
    );

    for (const { code } of taken) codes.delete(code);
  }

  return [...codes];
}
