import { randomInt } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import { Op } from 'sequelize';

import { t, unauthorized } from '#platform';

import { queueAccountEmail } from './account-emails.js';
import { loginsWithEmail } from './logins.js';
import { EmailedCode } from './models.js';

const LIFETIME_MINUTES = 15;
const CODES_SENT = { name: 'codes-sent', points: 8, seconds: 3600 };
const GUESSES = { name: 'code-guesses', points: 5, seconds: 3600 };

// Keyed, since six digits could be found from a plain hash in a moment.
const hashOf = (ctx, email, code) => ctx.signer.mac('code', `${email} ${code}`);

/** Emails a code in place of any earlier one, where the email has a login. */
export async function sendEmailedCode(ctx, email) {
  await ctx.limit(CODES_SENT, email);

  if ((await loginsWithEmail(ctx, email)).length === 0) return;

  const code = String(randomInt(1_000_000)).padStart(6, '0');

  await EmailedCode.of(ctx).destroy({ where: { email } });
  await EmailedCode.of(ctx).create({
    email,
    codeHash: hashOf(ctx, email, code),
    expiresAt: addMinutes(ctx.now(), LIFETIME_MINUTES),
    createdAt: ctx.now(),
  });

  await queueAccountEmail(ctx, {
    to: email,
    subject: t('Your sign-in code'),
    body: t(
      "Your code is {{code}}\n\nIt works once, for {{minutes}} minutes. If you didn't ask for it, you can ignore this email.",
      { code, minutes: LIFETIME_MINUTES },
    ),
  });
}

/** Uses the code up, and says whether it was right. */
export async function spendEmailedCode(ctx, email, code) {
  const sent = await EmailedCode.of(ctx).findOne({
    where: { email, expiresAt: { [Op.gt]: ctx.now() } },
    order: [['id', 'DESC']],
  });

  if (!sent) return false;

  const forgive = await ctx.limit(GUESSES, sent.id);
  const spent = await EmailedCode.of(ctx).destroy({
    where: { id: sent.id, codeHash: hashOf(ctx, email, code) },
  });

  if (spent) await forgive();

  return spent > 0;
}

/** The logins that a code opens: every one of its email. */
export async function proveByCode(ctx, { email, code }) {
  const isRight = await spendEmailedCode(ctx, email, code);
  const logins = isRight ? await loginsWithEmail(ctx, email) : [];

  if (logins.length === 0) {
    throw unauthorized(t('That code is wrong or has expired'));
  }

  return logins;
}
