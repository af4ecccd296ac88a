import {
  codeRequestInput,
  codeSignInInput,
  inviteAcceptanceInput,
  passwordResetInput,
  refreshInput,
  signInInput,
  signUpInput,
  tokenInput,
} from '@curbloop/domain/schemas/accounts';

import { PUBLIC, route } from '#platform';

import { access } from '../access.js';
import { createCompany } from '../companies.js';
import { openSignIn, refreshSignIn, signOut } from '../devices.js';
import { proveByCode, sendEmailedCode } from '../emailed-codes.js';
import { acceptInvite, openInvite } from '../invites.js';
import { chooseLogin } from '../logins.js';
import { proveByPassword, setPassword } from '../passwords.js';
import {
  clearRefreshCookie,
  deliverSignIn,
  refreshTokenOf,
} from '../refresh-cookie.js';
import { spendSignInLink } from '../sign-in-links.js';

const open = {
  roles: PUBLIC,
  limit: { name: 'sign-in', points: 300, seconds: 60 },
};

const signsIn = { ...open, deliver: deliverSignIn };

// A stored answer would hand out tokens with no look at the cookie, and would
// confirm a password with no count of the guesses.
const provedEachTime = { remembered: false };

export const signInRoutes = [
  route('POST /auth/signup', {
    ...signsIn,
    summary: 'Create a company and sign its owner in',
    body: signUpInput,
    status: 201,

    async handle(ctx, { body, req }) {
      const { login } = await createCompany(ctx, body);

      return openSignIn(ctx, login, req);
    },
  }),

  route('POST /auth/login', {
    ...signsIn,
    ...provedEachTime,
    summary: 'Sign in with a password',
    body: signInInput,
    transaction: false,

    async handle(ctx, { body, req }) {
      const proved = await proveByPassword(ctx, body, req.ip);

      return openSignIn(ctx, await chooseLogin(ctx, proved, body.loginId), req);
    },
  }),

  route('POST /auth/codes', {
    ...open,
    summary: 'Email a code, for signing in or resetting a password',
    body: codeRequestInput,
    status: 202,

    handle: (ctx, { body }) => sendEmailedCode(ctx, body.email),
  }),

  route('POST /auth/codes/verify', {
    ...signsIn,
    summary: 'Sign in with an emailed code',
    body: codeSignInInput,

    async handle(ctx, { body, req }) {
      const proved = await proveByCode(ctx, body);

      return openSignIn(ctx, await chooseLogin(ctx, proved, body.loginId), req);
    },
  }),

  route('POST /auth/password-resets', {
    ...signsIn,
    summary: 'Set a new password with an emailed code, and sign in',
    body: passwordResetInput,

    async handle(rootCtx, { body, req }) {
      const proved = await proveByCode(rootCtx, body);
      const login = await chooseLogin(rootCtx, proved, body.loginId);
      const ctx = await access.enter(rootCtx, login.companyId);

      await setPassword(ctx, login, body.password);

      return openSignIn(ctx, login, req);
    },
  }),

  route('POST /auth/links/redeem', {
    ...signsIn,
    summary: 'Sign in with the token of a link that was sent',
    body: tokenInput,

    async handle(ctx, { body, req }) {
      const { login, next } = await spendSignInLink(ctx, body.token);

      return { ...(await openSignIn(ctx, login, req)), next };
    },
  }),

  route('GET /auth/invites/:token', {
    ...open,
    summary: 'Read an invite without using it',

    async handle(rootCtx, { params }) {
      const { ctx, invite } = await openInvite(rootCtx, params.token);
      const { name, email, role } = invite;

      return { name, email, role, companyName: ctx.company.name };
    },
  }),

  route('POST /auth/invites/accept', {
    ...signsIn,
    summary: 'Join the team with an invite, and sign in',
    body: inviteAcceptanceInput,

    async handle(ctx, { body, req }) {
      const { login } = await acceptInvite(ctx, body);

      return openSignIn(ctx, login, req);
    },
  }),

  route('POST /auth/refresh', {
    ...provedEachTime,
    summary: 'Swap a refresh token for a new sign-in',
    roles: PUBLIC,
    body: refreshInput,

    handle: (ctx, input) => refreshSignIn(ctx, refreshTokenOf(input)),
    deliver: deliverSignIn,
  }),

  route('POST /auth/logout', {
    ...provedEachTime,
    summary: 'Sign this device out',
    roles: PUBLIC,
    body: refreshInput,

    handle: (ctx, input) => signOut(ctx, refreshTokenOf(input)),
    deliver: clearRefreshCookie,
  }),
];
