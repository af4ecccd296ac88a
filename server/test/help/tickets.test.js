import { expect, it, onTestFinished } from 'vitest';

import { hire, signUp } from '../support/people.js';
import { useServer } from '../support/use-server.js';
import { latestTicketLink, SUPPORT_EMAIL } from './support.js';

const server = useServer();

const QUESTION = {
  subject: 'Map <b>& pins',
  body: 'It is blank. {{name}} <i>',
};

function setSupport(support) {
  const { settings } = server.ctx;
  const usual = settings.support;

  settings.support = support;

  onTestFinished(() => {
    settings.support = usual;
  });
}

async function ask() {
  const owner = await signUp(server);
  const ticket = await owner.post('C/tickets', QUESTION);
  const path = `C/tickets/${ticket.id}`;

  return { owner, ticket, path, link: (await latestTicketLink(server)).api };
}

it('emails a ticket to support, with its words as text', async () => {
  const { owner, ticket, path } = await ask();
  const [email] = await server.emailsTo(SUPPORT_EMAIL);

  expect(ticket).toMatchObject({
    ...QUESTION,
    status: 'open',
    isAnswered: false,
  });
  expect(email.subject).toBe('Ticket: Map <b>& pins');
  expect(email.text).toContain(
    `Olive Owner, owner at Sparkle Bins, ${owner.email}`,
  );
  expect(email.text).toContain(QUESTION.body);
  expect(email.html).not.toContain('<i>');
  expect((await owner.get(path)).deliveryStatus).toBe('sent');
});

it('lets support answer and close from its link, and tells who asked', async () => {
  const { owner, ticket, path, link } = await ask();

  expect(await server.nobody.get(link)).toMatchObject({
    askerName: 'Olive Owner',
    status: 'open',
  });
  expect((await server.nobody.try.post(link, { body: ' ' })).status).toBe(422);

  await server.nobody.post(link, { body: 'Add a map key.', close: true });

  expect(await owner.get(path)).toMatchObject({
    status: 'closed',
    replies: [{ fromSupport: true, body: 'Add a map key.' }],
  });
  expect((await owner.get('C/notifications')).items).toMatchObject([
    { kind: 'ticket', path: `/help/${ticket.id}` },
  ]);
  expect((await server.emailsTo(owner.email)).at(-1).text).toContain(
    'Add a map key.',
  );
});

it('reopens on a reply, which gives support a new link', async () => {
  const { owner, path, link } = await ask();

  await owner.post(`${path}/close`);

  expect((await owner.get('C/tickets', { status: 'open' })).items).toEqual([]);

  await server.travelTo('2027-02-08 10:00');

  expect((await server.nobody.try.get(link)).status).toBe(404);

  await owner.post(`${path}/replies`, { body: 'It is back.' });

  const { api } = await latestTicketLink(server);

  expect(await server.nobody.get(api)).toMatchObject({
    status: 'open',
    replies: [{ fromSupport: false, body: 'It is back.' }],
  });
});

it('keeps a ticket from the owner, and its link from other companies', async () => {
  const owner = await signUp(server);
  const other = await signUp(server, { companyName: 'Other Bins' });
  const driver = await hire(server, owner, 'driver');
  const { id } = await driver.post('C/tickets', QUESTION);
  const { api } = await latestTicketLink(server);

  const refusals = [
    await owner.try.get(`C/tickets/${id}`),
    await owner.try.post(`C/tickets/${id}/close`),
    await server.nobody.try.get(api.replace(owner.slug, other.slug)),
  ];

  expect(refusals.map(({ status }) => status)).toEqual([404, 404, 404]);
  expect((await owner.get('C/tickets')).items).toEqual([]);
  expect((await driver.get('C/tickets')).items).toMatchObject([{ id }]);
});

it('says of support only what the settings do', async () => {
  const owner = await signUp(server);

  expect(await owner.get('C/support')).toEqual({
    takesTickets: true,
    note: null,
  });

  setSupport({ email: SUPPORT_EMAIL, note: 'Answered from Ohio.' });

  expect((await owner.get('C/support')).note).toBe('Answered from Ohio.');
});

it("shows that the mail server refused support's address", async () => {
  const owner = await signUp(server);

  setSupport({ email: 'support@typo.invalid' });

  const { id } = await owner.post('C/tickets', QUESTION);

  await server.finishJobs();

  expect((await owner.get(`C/tickets/${id}`)).deliveryStatus).toBe('failed');
});

it('takes no ticket that nobody would get', async () => {
  const owner = await signUp(server);

  setSupport({});

  expect((await owner.get('C/support')).takesTickets).toBe(false);
  expect((await owner.try.post('C/tickets', QUESTION)).body.code).toBe(
    'no_support',
  );
  expect((await owner.get('C/tickets')).items).toEqual([]);
});
