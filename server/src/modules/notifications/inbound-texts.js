import { keywordOf } from '@curbloop/domain/notices/texts';
import { parsePhone } from '@curbloop/domain/schemas/fields';

import { notFound } from '#platform';

import { access } from '../accounts/index.js';
import { latestConsents } from './consents.js';
import { Consent } from './models.js';
import { queueDeliveries } from './queueing.js';
import { readerIn } from './readers.js';

const LONGEST_TEXT = 1600;

/** Those at a number whose own last word was yes, whatever it has replied. */
async function whoAgreed(ctx, address) {
  const latest = await ctx.sql(
    `SELECT DISTINCT ON (user_id)
       user_id AS "userId", address, granted, logins.language
     FROM consents JOIN logins ON logins.id = user_id
     WHERE consents.company_id = $companyId AND address = $address
     ORDER BY user_id, seq DESC`,
    { address },
  );

  return latest.filter(({ granted }) => granted);
}

/** Each acts on its keyword, and gives the answer to send, if any. */
const KEYWORD_ACTIONS = {
  async stop(ctx, { record, getsTexts }, { t }) {
    await Consent.of(ctx).create({ ...record, granted: false });

    return (
      getsTexts &&
      t(
        '{{companyName}}: You will get no more texts. Your service is unchanged. Reply START to get texts again.',
        { companyName: ctx.company.name },
      )
    );
  },

  async start(ctx, { record, getsTexts, agreed }, { t }) {
    if (getsTexts || agreed.length === 0) return null;

    await Consent.of(ctx).createMany(
      agreed.map(({ userId }) => ({ ...record, userId, granted: true })),
    );

    return t('{{companyName}}: Texts are back on. Reply STOP to opt out.', {
      companyName: ctx.company.name,
    });
  },

  help(ctx, _reply, { t, format }) {
    const { name, phone, email } = ctx.company;
    const contacts = [phone && format.phone(phone), email].filter(Boolean);

    return t(
      '{{companyName}}: For help, reach us at {{contact}}. Reply STOP to opt out.',
      { companyName: name, contact: contacts.join(', ') || ctx.appLink('/') },
    );
  },
};

async function obeyKeyword(ctx, { from, text, keyword }) {
  const agreed = await whoAgreed(ctx, from);
  const current = await latestConsents(ctx, agreed);

  const body = await KEYWORD_ACTIONS[keyword](
    ctx,
    {
      agreed,
      getsTexts: current.some(({ granted }) => granted),
      record: { channel: 'sms', address: from, source: 'reply', wording: text },
    },
    readerIn(ctx, agreed[0]?.language ?? 'en'),
  );

  if (body) {
    await queueDeliveries(ctx, [{ channel: 'sms', recipient: from, body }]);
  }

  await ctx.changed(['customers']);
}

async function receiveText(rootCtx, inbound) {
  const ctx = await access.enter(rootCtx, inbound.companyId);

  if (!ctx.company) throw notFound();

  const from = parsePhone(inbound.from);

  // No customer has a short code or a number abroad.
  if (!from) return;

  const text = inbound.text
    .replaceAll('\0', '')
    .slice(0, LONGEST_TEXT)
    .toWellFormed();
  const reply = { from, text, keyword: keywordOf(text) };

  await ctx.transaction(async () => {
    await ctx.lock(`texts from ${from}`);

    if (reply.keyword) await obeyKeyword(ctx, reply);

    await ctx.emit('text.received', reply);
  });
}

export function listenForTexts(ctx) {
  ctx.notifier.onText?.((inbound) => receiveText(ctx, inbound));
}
