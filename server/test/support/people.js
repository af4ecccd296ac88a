import { createSignInLink } from '@curbloop/server/modules/accounts';

import { createClient } from './client.js';
import { TIME_ZONE } from './test-server.js';

export const PASSWORD = 'correct horse battery';

let people = 0;

export const newEmail = (role) => `${role}${(people += 1)}@example.com`;

/** A new company. Gives its owner's client, which also has its `slug`. */
export async function signUp(server, details) {
  const input = {
    name: 'Olive Owner',
    email: newEmail('owner'),
    password: PASSWORD,
    companyName: 'Sparkle Bins',
    timeZone: TIME_ZONE,
    ...details,
  };

  const signIn = await server.nobody.post('/auth/signup', input);
  const owner = createClient(server.url, { ...signIn, email: input.email });

  return { ...owner, slug: (await owner.get('C')).slug };
}

export async function inviteTokenFor(server, email) {
  const { text } = (await server.emailsTo(email)).at(-1);

  return /\/invite\/(\S+)/.exec(text)[1];
}

export async function emailedCodeFor(server, email) {
  const emails = await server.emailsTo(email);
  const { text } = emails.findLast(({ subject }) => /code/.test(subject));

  return /\b\d{6}\b/.exec(text)[0];
}

/** Invites `staff` or a `driver`, and gives their client once they accept. */
export async function hire(server, owner, role, name = `Test ${role}`) {
  const email = newEmail(role);

  await owner.post('C/invites', { name, email, role });

  const signIn = await server.nobody.post('/auth/invites/accept', {
    token: await inviteTokenFor(server, email),
    password: PASSWORD,
  });

  return createClient(server.url, { ...signIn, name, email });
}

/** A link that signs in anyone who has a `companyId` and a `userId`. */
export async function signInLinkFor(server, person, next = '/') {
  return createSignInLink(await server.contextOf(person), person.userId, next);
}

/** A client for a customer's record, or another device for anyone. */
export async function signInAs(server, person) {
  const token = (await signInLinkFor(server, person)).split('/').at(-1);
  const signIn = await server.nobody.post('/auth/links/redeem', { token });

  return createClient(server.url, { ...signIn, email: person.email });
}
