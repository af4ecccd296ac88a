import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';

const EXPORTED_APP = fileURLToPath(
  new URL('../../../../mobile/dist', import.meta.url),
);

const API_PATH = /^\/(auth|me|companies|public|media|geocode|health)(\/|$)/;
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

function setHeaders(res, path) {
  const policy = HASHED_NAME.test(path)
    ? 'public, max-age=31536000, immutable'
    : 'no-cache';

  res.set('Cache-Control', policy);
}

/** Whether a request is left for the web app, not a mistyped API call. */
export const isForWebApp = (req) => !API_PATH.test(req.path);

export const isWebAppBuilt = () => existsSync(EXPORTED_APP);

/** Serves the exported web app, from its precompressed files. */
export function serveWebApp(root = EXPORTED_APP) {
  const files = expressStaticGzip(root, {
    enableBrotli: true,
    orderPreference: ['br'],
    index: false,
    serveStatic: { setHeaders, redirect: false, index: false },
  });

  // Every screen has a URL, and the app works out which from the one page.
  function anyScreen(req, res, next) {
    const wantsPage =
      req.get('Accept')?.includes('text/html') || req.path === '/';

    if (!wantsPage || !isForWebApp(req)) return next();

    res.set('Cache-Control', 'no-cache').sendFile('index.html', { root });
  }

  return Router().use(files).get('/{*screen}', anyScreen);
}
