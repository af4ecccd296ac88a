import { digest, layOutEmail } from '#platform';

/** These hold codes and links, so they wait in the queue sealed. */
export async function queueAccountEmail(ctx, email) {
  await ctx.enqueue('account-email', { sealed: await ctx.signer.seal(email) });
}

export async function sendAccountEmail(ctx, { sealed }) {
  const { to, subject, body, action } = await ctx.signer.unseal(sealed);
  const senderName = ctx.company?.name ?? 'Curbloop';
  const { text, html } = layOutEmail({ sender: senderName, body, action });

  try {
    await ctx.notifier.sendEmail(to, subject, text, {
      companyId: ctx.company?.id,
      key: digest(sealed),
      senderName,
      html,
    });
  } catch (error) {
    if (error.kind !== 'refused') throw error;

    ctx.log.warn({ error }, 'An account email was refused');
  }
}
