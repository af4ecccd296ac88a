/** Has the service worker keep the app's files, so that it reloads offline. */
export async function keepAppForOffline() {
  // Browsers offer service workers only over HTTPS and on localhost.
  if (!window.isSecureContext) return;

  await navigator.serviceWorker.register('/service-worker.js');
  await document.fonts.ready;

  const { active } = await navigator.serviceWorker.ready;
  const loaded = performance.getEntriesByType('resource');

  active.postMessage(loaded.map((file) => file.name));
}
