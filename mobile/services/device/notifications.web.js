const STATES = { granted: 'granted', default: 'askable', denied: 'blocked' };

const presses = new EventTarget();
const worker = navigator.serviceWorker;

export const deviceNotifications = {
  permission: async () =>
    STATES[window.Notification?.permission] ?? 'unsupported',

  askPermission: async () => STATES[await Notification.requestPermission()],

  async show({ tag, title, body, data }) {
    const options = { tag, body, data, renotify: true };
    const registration = await worker?.getRegistration();

    // Phone browsers show notifications only through a service worker.
    if (registration?.active)
      return registration.showNotification(title, options);

    const shown = new Notification(title, options);

    shown.onclick = () => {
      window.focus();
      shown.close();
      presses.dispatchEvent(
        new MessageEvent('message', { data: { pressed: data } }),
      );
    };
  },

  async clear() {
    const registration = await worker?.getRegistration();
    const shown = (await registration?.getNotifications?.()) ?? [];

    shown.forEach((notification) => notification.close());
  },

  onOpen(open) {
    const listening = new AbortController();
    const hear = ({ data }) => data?.pressed && open(data.pressed);

    for (const source of [presses, worker]) {
      source?.addEventListener('message', hear, { signal: listening.signal });
    }

    return () => listening.abort();
  },
};
