/** Keeps the page and its files for offline reloads. It never holds data. */
const CACHE = 'curbloop-app';
const PAGE = '/';
const PAGE_WAIT_MS = 4000;

// An exported file has its content's hash in its name, so it never changes.
const HASH = /[.-][0-9a-f]{32}/;

function isAppFile(url) {
  const { origin, pathname } = new URL(url);

  return (
    origin === self.location.origin &&
    /^\/(_expo|assets)\//.test(pathname) &&
    HASH.test(pathname)
  );
}

async function dropOtherVersions(cache, urls) {
  const names = urls.map((url) => url.replace(HASH, ''));

  for (const { url } of await cache.keys()) {
    const isReplaced =
      names.includes(url.replace(HASH, '')) && !urls.includes(url);

    if (isReplaced) await cache.delete(url);
  }
}

async function appFile(url) {
  const cache = await caches.open(CACHE);
  const kept = await cache.match(url);

  if (kept) return kept;

  const response = await fetch(url);

  if (response.ok) await cache.put(url, response.clone());

  return response;
}

/** The server's page, or the kept one when the server is slow or away. */
async function page(request) {
  const kept = await caches.match(PAGE, { ignoreVary: true });

  if (!kept) return fetch(request);

  return Promise.race([
    fetch(request).then(
      (response) => (response.status >= 500 ? kept : response),
      () => kept,
    ),
    new Promise((resolve) => setTimeout(resolve, PAGE_WAIT_MS, kept)),
  ]);
}

async function keepRelease(urls) {
  const cache = await caches.open(CACHE);

  await Promise.all(urls.map(appFile));

  const latest = await fetch(PAGE, { headers: { Accept: 'text/html' } });
  const scripts = (await latest.clone().text()).match(/\/_expo\/[^"]+\.js/g);
  const paths = urls.map((url) => new URL(url).pathname);

  // A newer release's page is of no use offline until its scripts are here.
  if (!scripts?.every((script) => paths.includes(script))) return;

  await cache.put(PAGE, latest);
  await dropOtherVersions(cache, urls);
}

// The card page, photos and downloads are the server's own pages.
const SERVER_PATHS = /^\/(companies|public|media|\w+-adapter)\//;

const isAppPage = ({ mode, method, url }) =>
  mode === 'navigate' &&
  method === 'GET' &&
  !SERVER_PATHS.test(new URL(url).pathname);

self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('activate', (event) =>
  event.waitUntil(self.clients.claim()),
);

// The page lists what it has loaded, some of it before this worker ran.
self.addEventListener('message', (event) => {
  const urls = event.data.filter(isAppFile);

  if (urls.length > 0) event.waitUntil(keepRelease(urls));
});

self.addEventListener('fetch', (event) => {
  const { request } = event;

  if (isAppPage(request)) event.respondWith(page(request));
  else if (isAppFile(request.url)) event.respondWith(appFile(request.url));
});

async function openPressed(pressed) {
  const [app] = await self.clients.matchAll({ type: 'window' });

  if (!app) return self.clients.openWindow(pressed.path);

  app.postMessage({ pressed });

  return app.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openPressed(event.notification.data));
});
