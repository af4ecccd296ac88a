export const SUPPORT_EMAIL = 'support@curbloop.test';

/** The link in support's latest email, as a page and as its API address. */
export async function latestTicketLink(server) {
  const { text } = (await server.emailsTo(SUPPORT_EMAIL)).at(-1);
  const [page, slug, token] = /\/support\/(\S+)\/(\S+)/.exec(text);

  return { page, api: `/public/${slug}/tickets/${token}` };
}
