import { giftPath, groupCode } from '@curbloop/domain/rewards/gift-cards';

import { callerFormat, fieldError, forbidden, t } from '#platform';

import { dismissFailures, emailAnyone } from '../notifications/index.js';
import { announce } from './announce.js';
import { requireRedeemable } from './refusals.js';

const REF_PREFIX = 'gift-card:';

/** What the deliveries of a card's emails are found by. */
export const refOf = (card) => `${REF_PREFIX}${card.id}`;

export const linkOf = (ctx, { code }) =>
  ctx.appLink(giftPath(ctx.company.slug, code));

export function emailCard(ctx, card) {
  const { recipientName, senderName, message } = card;
  const format = callerFormat(ctx);

  const values = {
    recipientName,
    senderName,
    amount: format.price(card.initialCents),
    companyName: ctx.company.name,
    code: groupCode(card.code),
  };

  const paragraphs = [
    recipientName ? t('Hi {{recipientName}},', values) : t('Hello,'),
    senderName
      ? t(
          '{{senderName}} has given you {{amount}} of bin cleaning from {{companyName}}.',
          values,
        )
      : t('Here is {{amount}} of bin cleaning from {{companyName}}.', values),
    message && `“${message}”`,
    t('Your gift code: {{code}}', values),
    t(
      'Use it when you sign up, or add it to your account if you are a customer already. It never expires.',
    ),
  ];

  return emailAnyone(ctx, {
    to: card.recipientEmail,
    subject: senderName
      ? t('{{senderName}} sent you a gift card worth {{amount}}', values)
      : t('Your {{amount}} gift card from {{companyName}}', values),
    body: paragraphs.filter(Boolean).join('\n\n'),
    action: { label: t('Use your gift card'), url: linkOf(ctx, card) },
    ref: refOf(card),
  });
}

/** The code is as good as money, so only the owner may send it somewhere new. */
export async function resendCard(ctx, card, askedEmail) {
  const recipientEmail = askedEmail ?? card.recipientEmail;

  requireRedeemable(card);

  if (!recipientEmail) {
    throw fieldError('recipientEmail', 'no_email', t('Enter an email address'));
  }

  if (recipientEmail !== card.recipientEmail && ctx.actor.role !== 'owner') {
    throw forbidden(t('Only the owner can send a gift card to a new address'));
  }

  await card.update({ recipientEmail });
  await dismissFailures(ctx, { ref: refOf(card) });
  await emailCard(ctx, card);
  await announce(ctx);
}

export async function followEmails(ctx, { deliveries }) {
  if (deliveries.some(({ ref }) => ref?.startsWith(REF_PREFIX))) {
    await announce(ctx);
  }
}
