import { describe, expect, it } from 'vitest';

import { hire, inviteTokenFor, PASSWORD, signUp } from '../support/people.js';
import { connectSocket, nextEvent } from '../support/sockets.js';
import { useServer } from '../support/use-server.js';

const server = useServer();

const INVITE = { name: '<b>Sam</b>', email: 'sam@example.com', role: 'driver' };

const accept = (token) =>
  server.nobody.try.post('/auth/invites/accept', { token, password: PASSWORD });

async function sendInvite() {
  const owner = await signUp(server);
  const { id } = await owner.post('C/invites', INVITE);

  return { owner, id, token: await inviteTokenFor(server, INVITE.email) };
}

describe('an invite', () => {
  it('is accepted once, in the role that it named', async () => {
    const { owner, token } = await sendInvite();

    expect((await accept(token)).body).toMatchObject({
      role: 'driver',
      companyId: owner.companyId,
    });
    expect((await accept(token)).status).toBe(404);
  });

  it('keeps a name as text in its email', async () => {
    await sendInvite();

    const [{ html }] = await server.emailsTo(INVITE.email);

    expect(html).toContain('&lt;b&gt;Sam');
  });

  it('expires after a week, and is replaced by resending', async () => {
    const { owner, id, token } = await sendInvite();

    await server.travelTo('2027-01-16 10:00');

    expect((await accept(token)).status).toBe(404);

    await owner.post(`C/invites/${id}/resend`);

    const resent = await inviteTokenFor(server, INVITE.email);

    expect((await accept(token)).status).toBe(404);
    expect((await accept(resent)).status).toBe(200);
  });
});

describe('removing a member', () => {
  it('ends their tokens and their socket at once', async () => {
    const owner = await signUp(server);
    const driver = await hire(server, owner, 'driver');
    const closed = nextEvent(await connectSocket(server, driver), 'disconnect');

    await owner.delete(`C/members/${driver.memberId}`);

    expect(await closed).toBe('io server disconnect');
    expect((await driver.try.get('/me')).status).toBe(401);
    await expect(connectSocket(server, driver)).rejects.toThrow('Sign in');
  });

  it('lets them be invited again', async () => {
    const owner = await signUp(server);
    const { memberId, email } = await hire(server, owner, 'staff');
    const again = () => owner.try.post('C/invites', { ...INVITE, email });

    expect((await again()).status).toBe(409);

    await owner.delete(`C/members/${memberId}`);

    expect((await again()).status).toBe(201);
  });

  it('is refused for the owner', async () => {
    const owner = await signUp(server);

    const { status } = await owner.try.delete(`C/members/${owner.memberId}`);

    expect(status).toBe(403);
  });
});
