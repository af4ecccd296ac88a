import { extname } from 'node:path';

import { digest, layOutEmail } from '#platform';

import { createSignInLink } from '../accounts/index.js';
import { unsubscribeLink } from './unsubscribe-links.js';

const MAX_ATTACHED_PHOTOS = 4;

/**
 * The same on every try, and for a once-only message that a restored database
 * makes again. A corrected address makes it another message.
 */
const keyOf = ({ id, userId, key }, to) =>
  digest(`${userId} ${key ?? id} ${to}`);

/** Made only now, so that no kept copy of the message can sign anyone in. */
function linkOf(ctx, { userId, extras }) {
  if (!extras?.path) return null;

  return extras.signIn
    ? createSignInLink(ctx, userId, extras.path)
    : ctx.appLink(extras.path);
}

/** The photos are in the app too, so one that can't be read stops nothing. */
async function attachPhotos(ctx, paths = []) {
  const reads = await Promise.allSettled(
    paths.slice(-MAX_ATTACHED_PHOTOS).map(async (path, index) => ({
      filename: `photo-${index + 1}${extname(path)}`,
      content: await ctx.files.read(path),
    })),
  );

  return reads.flatMap(({ value }) => value ?? []);
}

async function contentsOf(ctx, delivery, t) {
  if (delivery.sealed) return ctx.signer.unseal(delivery.sealed);

  const url = await linkOf(ctx, delivery);
  const label = delivery.extras?.action ?? t('Open');

  return { body: delivery.body, action: url && { label, url } };
}

async function sendEmail(ctx, delivery, { to, t, onHandOver }) {
  const { company } = ctx;
  const { body, action, replyTo } = await contentsOf(ctx, delivery, t);

  const wayOut = delivery.marketing && unsubscribeLink(ctx, delivery.userId);
  const postalAddress =
    company.postalAddress ?? (wayOut && company.depot?.address);
  const subject = (delivery.subject ?? company.name).replace(/\s+/g, ' ');

  const { text, html } = layOutEmail({
    sender: company.name,
    body,
    action,
    footer: [company.name, postalAddress].filter(Boolean).join(' · '),
    footerLink: wayOut && { label: t('Unsubscribe'), url: wayOut },
  });

  await ctx.notifier.sendEmail(to, subject, text, {
    companyId: company.id,
    key: keyOf(delivery, to),
    onHandOver,
    senderName: company.name,
    replyTo: replyTo ?? company.email ?? undefined,
    html,
    attachments: await attachPhotos(ctx, delivery.extras?.photoPaths),
    ...(wayOut && {
      headers: {
        'List-Unsubscribe': `<${wayOut}>`,
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      },
    }),
  });
}

async function sendText(ctx, delivery, { to, t, onHandOver }) {
  const lines = [
    delivery.body,
    await linkOf(ctx, delivery),
    delivery.marketing && t('Reply STOP to opt out.'),
  ];

  await ctx.notifier.sendSms(
    delivery.customerId,
    lines.filter(Boolean).join('\n'),
    { companyId: ctx.company.id, key: keyOf(delivery, to), onHandOver, to },
  );
}

export const CHANNELS = { email: sendEmail, sms: sendText };
