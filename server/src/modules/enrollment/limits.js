/** Each is counted for one company and one network address. */
const rule = (name, points, seconds) => ({
  name: `signup-${name}`,
  points,
  seconds,
});

export const LOOKUPS = { ...rule('lookups', 1200, 60), perProcess: true };
export const PAGE_VIEWS = rule('pages', 240, 60);
export const CONTACT_CHECKS = rule('contacts', 60, 60);
export const ENROLLMENTS = rule('orders', 60, 60);
export const CARD_PAGES = rule('cards', 40, 60);

// These two count only misses: codes that don't work, and emails not proved.
export const CODE_GUESSES = rule('codes', 30, 600);
export const EMAIL_GUESSES = rule('emails', 30, 600);

/** Gives a function that counts one try by whoever made this request. */
export const limiterFor = (ctx, req) => (limit) =>
  ctx.limit(limit, `${ctx.company.id} ${ctx.actor?.memberId ?? req.ip}`);

/** Past the limit, right and wrong guesses must be refused alike. */
export async function refuseIfSpent(count, limit) {
  const forgive = await count(limit);

  await forgive();
}
