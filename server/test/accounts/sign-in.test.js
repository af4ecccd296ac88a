import { describe, expect, it } from 'vitest';

import { createClient } from '../support/client.js';
import {
  emailedCodeFor,
  PASSWORD,
  signInLinkFor,
  signUp,
} from '../support/people.js';
import { useServer } from '../support/use-server.js';

const server = useServer();

const post = (path, body, headers) =>
  server.nobody.try.post(`/auth/${path}`, body, headers);

async function requestCode(email) {
  await post('codes', { email });

  return emailedCodeFor(server, email);
}

describe('creating a company', () => {
  it('signs the owner in, and gives namesakes slugs of their own', async () => {
    const first = await signUp(server, { companyName: "José's Bins & Co." });
    const second = await signUp(server, { companyName: "José's Bins & Co." });

    expect(first).toMatchObject({ role: 'owner', slug: 'joses-bins-co' });
    expect(second.slug).toMatch(/^joses-bins-co-\d{4}$/);
  });

  it('names each field that is wrong', async () => {
    const { status, body } = await post('signup', {
      name: ' ',
      email: 'nope',
      password: 'short',
      companyName: 'Bins',
      timeZone: 'America/Atlantis',
    });

    expect(status).toBe(422);
    expect(Object.keys(body.fields).sort()).toEqual([
      'email',
      'name',
      'password',
      'timeZone',
    ]);
  });
});

describe('a password', () => {
  it('opens only the logins that it proves, and asks among several', async () => {
    const email = 'shared@example.com';
    const first = await signUp(server, { email, companyName: 'First' });

    await signUp(server, { email, password: 'another password' });

    const typed = { email: ' Shared@Example.com', password: PASSWORD };

    expect((await post('login', typed)).body.companyId).toBe(first.companyId);

    const third = await signUp(server, { email, companyName: 'Third' });
    const { logins } = (await post('login', typed)).body;
    const chosen = await post('login', {
      ...typed,
      loginId: logins[1].loginId,
    });

    expect(logins.map((login) => login.companyName)).toEqual([
      'First',
      'Third',
    ]);
    expect(chosen.body.companyId).toBe(third.companyId);
  });

  it('can be guessed wrong only ten times', async () => {
    const { email } = await signUp(server);
    const statuses = [];

    for (let guess = 0; guess < 11; guess += 1) {
      statuses.push((await post('login', { email, password: 'wrong' })).status);
    }

    expect(statuses).toEqual([...Array(10).fill(401), 429]);
  });

  it('is reset by code, which signs the other devices out', async () => {
    const owner = await signUp(server);
    const { email } = owner;
    const password = 'a brand new password';

    await post('password-resets', {
      email,
      password,
      code: await requestCode(email),
    });

    expect((await owner.try.get('/me')).status).toBe(401);
    expect((await post('login', { email, password: PASSWORD })).status).toBe(
      401,
    );
    expect((await post('login', { email, password })).status).toBe(200);
  });
});

describe('an emailed code', () => {
  it('works once, even when raced', async () => {
    const { email } = await signUp(server);
    const code = await requestCode(email);

    const tries = await Promise.all(
      [1, 2, 3].map(() => post('codes/verify', { email, code })),
    );

    expect(tries.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  it('is dead after five wrong guesses', async () => {
    const { email } = await signUp(server);
    const code = await requestCode(email);
    const wrong = code === '000000' ? '000001' : '000000';

    for (let guess = 0; guess < 5; guess += 1) {
      await post('codes/verify', { email, code: wrong });
    }

    expect((await post('codes/verify', { email, code })).status).toBe(429);
  });

  it('expires', async () => {
    const { email } = await signUp(server);
    const code = await requestCode(email);

    await server.travelTo('2027-01-08 10:20');

    expect((await post('codes/verify', { email, code })).status).toBe(401);
  });

  it('does not reveal that an email is unknown', async () => {
    const email = 'stranger@example.com';

    expect((await post('codes', { email })).status).toBe(202);
    expect(await server.emailsTo(email)).toEqual([]);
  });
});

describe('a sign-in link', () => {
  it('survives being opened, and is then redeemed once', async () => {
    const link = await signInLinkFor(server, await signUp(server), '/plans');
    const token = link.split('/').at(-1);

    await server.nobody.try.get(link);

    expect((await post('links/redeem', { token })).body.next).toBe('/plans');
    expect((await post('links/redeem', { token })).status).toBe(401);
  });
});

describe('a refresh token', () => {
  it('can be sent again after a lost answer', async () => {
    const { refreshToken } = await signUp(server);
    const lost = await post('refresh', { refreshToken });

    await server.travelTo('2027-01-08 12:00');

    const repeat = await post('refresh', { refreshToken });

    expect(lost.body.refreshToken).not.toBe(refreshToken);
    expect(repeat.body.refreshToken).toBe(lost.body.refreshToken);
  });

  it('is refused once its successor is in use', async () => {
    const { refreshToken } = await signUp(server);
    const { body: next } = await post('refresh', { refreshToken });

    await createClient(server.url, next).get('/me');
    await server.travelTo('2027-01-08 10:05');

    expect((await post('refresh', { refreshToken })).status).toBe(401);
    expect((await post('refresh', next)).status).toBe(200);
  });

  it('reaches a browser only as an HttpOnly cookie', async () => {
    const { email } = await signUp(server);
    const browser = { 'X-Refresh-Cookie': '1' };

    const signIn = await post('login', { email, password: PASSWORD }, browser);
    const cookie = signIn.headers.get('Set-Cookie');
    const Cookie = cookie.split(';')[0];

    expect(signIn.body).not.toHaveProperty('refreshToken');
    expect(cookie).toContain('HttpOnly');
    expect((await post('refresh', {}, { Cookie })).status).toBe(401);
    expect((await post('refresh', {}, { ...browser, Cookie })).status).toBe(
      200,
    );
  });

  it('is refused when its cookie is not text', async () => {
    const headers = {
      'X-Refresh-Cookie': '1',
      Cookie: 'curbloop_refresh=j:{"toString":1}',
    };

    expect((await post('refresh', {}, headers)).status).toBe(401);
    expect((await post('logout', {}, headers)).status).toBe(200);
  });

  it('ends with signing out, as does the access token', async () => {
    const owner = await signUp(server);
    const { refreshToken } = owner;

    await post('logout', { refreshToken });

    expect((await post('refresh', { refreshToken })).status).toBe(401);
    expect((await owner.try.get('/me')).status).toBe(401);
  });
});
