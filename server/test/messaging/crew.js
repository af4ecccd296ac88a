import { setShiftStart } from '@curbloop/server/modules/accounts';

import { addCustomer, openCompany } from '../support/company.js';
import { hire, signInAs } from '../support/people.js';

export const PHONE = '+14045550142';

export const threadsOf = async (client, query) =>
  (await client.get('C/threads', query)).items;

export const threadNamed = async (client, name) =>
  (await threadsOf(client, { limit: 200 })).find(
    (thread) => thread.name === name,
  );

/** Sends text, or a whole request body. */
export const say = (client, { id }, message, headers) =>
  client.post(
    `C/threads/${id}/messages`,
    typeof message === 'string' ? { text: message } : message,
    headers,
  );

export const messagesOf = async (client, { id }, query = { afterSeq: 0 }) =>
  (await client.get(`C/threads/${id}/messages`, query)).items;

export const textsOf = (messages) => messages.map(({ text }) => text);

export const search = async (client, q) =>
  textsOf((await client.get('C/messages', { q })).items);

/** What is unread under someone's bell. */
export async function alertsOf(server, client) {
  await server.finishJobs();

  const { items } = await client.get('C/notifications');

  return items.filter(({ readAt }) => !readAt);
}

export async function startShift(server, member) {
  const ctx = await server.contextOf(member);

  await setShiftStart(ctx, member.memberId, ctx.now());
}

/** An owner, Sam in the office, and the drivers Dee and Rafa. */
export async function openCrew(server) {
  const company = await openCompany(server);
  const { owner } = company;

  const [sam, dee, rafa] = await Promise.all([
    hire(server, owner, 'staff', 'Sam Okafor'),
    hire(server, owner, 'driver', 'Dee Walker'),
    hire(server, owner, 'driver', 'Rafa Núñez'),
  ]);
  const everyone = await threadNamed(owner, 'Everyone');

  return { ...company, sam, dee, rafa, everyone };
}

/** A customer who agreed to texts, with their client and their thread. */
export async function addCorrespondent(server, company, details) {
  const customer = await addCustomer(
    { ...company, plan: {} },
    { name: 'Casey Lind', phone: PHONE, smsConsent: true, ...details },
  );
  const [thread] = await threadsOf(company.owner, { customerId: customer.id });

  return { customer, thread, casey: await signInAs(server, customer) };
}

export async function openInbox(server, details) {
  const company = await openCompany(server);

  return { ...company, ...(await addCorrespondent(server, company, details)) };
}

export const lastIn = async (client, thread) =>
  (await messagesOf(client, thread)).at(-1);
