import { DEVICE_IDLE_DAYS } from './devices.js';

const COOKIE = 'curbloop_refresh';
const DAY_MS = 86_400_000;

// Another site cannot send this header, so it cannot use the cookie either.
const usesCookie = (req) => Boolean(req.get('X-Refresh-Cookie'));

const cookieOptions = (ctx) => ({
  httpOnly: true,
  sameSite: 'lax',
  secure: ctx.settings.appUrl.startsWith('https:'),
  path: '/auth',
});

export function refreshTokenOf({ req, body }) {
  const token = usesCookie(req) ? req.cookies[COOKIE] : body.refreshToken;

  // cookie-parser reads a cookie that starts with `j:` as JSON.
  return typeof token === 'string' ? token : undefined;
}

/** In a browser, the refresh token goes where no script can read it. */
export function deliverSignIn(ctx, signIn, { req, res }) {
  if (!usesCookie(req)) return signIn;

  const { refreshToken, ...rest } = signIn;

  res.cookie(COOKIE, refreshToken, {
    ...cookieOptions(ctx),
    maxAge: DEVICE_IDLE_DAYS * DAY_MS,
  });

  return rest;
}

export function clearRefreshCookie(ctx, _answer, { res }) {
  res.clearCookie(COOKIE, cookieOptions(ctx));
}
