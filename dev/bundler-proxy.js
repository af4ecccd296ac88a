import { isForWebApp } from '@curbloop/server/platform/http/web-app';
import { createProxyMiddleware, fixRequestBody } from 'http-proxy-middleware';

/** Serves the app from a running Metro, at the API's own address. */
export const proxyToBundler = (target) =>
  createProxyMiddleware({
    target,
    ws: true,
    pathFilter: (path) =>
      isForWebApp({ path }) && !path.startsWith('/socket.io'),
    headers: { 'Accept-Encoding': 'identity' },
    on: {
      proxyReq: fixRequestBody,

      proxyRes(answer, _req, res) {
        // Fast refresh evaluates code, and compressing a dev bundle is slow.
        res.removeHeader('Content-Security-Policy');
        answer.headers['cache-control'] = 'no-cache, no-transform';
      },
    },
  });
