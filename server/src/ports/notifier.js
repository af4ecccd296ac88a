/**
 * The Notifier interface. A method resolves once the channel has accepted the
 * message. Its last argument always carries `companyId`.
 *
 *   send(userId, title, body, { companyId, path })
 *   sendSms(customerId, text, { companyId, key, to })
 *   sendEmail(to, subject, body, { companyId, key, senderName, replyTo, html,
 *                                  headers, attachments })
 *   onText(receive)   keeps `receive({ companyId, from, text })`, to call it
 *                     with each inbound text
 *   dropsRepeats      true if a `key` that was accepted is never sent again
 *   routes            an Express router, served under /notifier-adapter
 *
 * A failure is an Error whose `kind` is `refused` (this message can never go),
 * `settings` (none can until the operator acts) or `unknown` (it may have gone).
 * Any other is tried again.
 *
 * An adapter has whichever of these it can serve; SMTP sends the email.
 */
import pTimeout from 'p-timeout';

/** A call that never ended would keep one of a lane's few senders for good. */
const ANSWER_MS = 60_000;

function giveUp() {
  throw Object.assign(new Error('The Notifier adapter did not answer'), {
    kind: 'unknown',
  });
}

const callTo = (adapter, method) =>
  adapter[method] &&
  (async (...values) => {
    const { onHandOver, ...options } = values.pop();
    const call = async () => adapter[method](...values, options);

    await onHandOver?.();
    await pTimeout(call(), { milliseconds: ANSWER_MS, fallback: giveUp });
  });

/** Gives the adapter back, once it is known that a reply of STOP would arrive. */
export function checkNotifier(adapter) {
  if (adapter.sendSms && !adapter.onText) {
    throw new Error('The Notifier adapter has sendSms, so it needs onText');
  }

  return adapter;
}

/**
 * The server's side of it. An email or text may have the option `onHandOver`,
 * which is awaited at the last moment when the message has certainly not gone.
 */
export const createNotifier = (mail, adapter = {}) => ({
  sendEmail: callTo(adapter, 'sendEmail') ?? mail.sendEmail,
  send: callTo(adapter, 'send'),
  sendSms: callTo(adapter, 'sendSms'),
  onText: adapter.onText?.bind(adapter),
  routes: adapter.routes,
  dropsRepeats: {
    email: Boolean(adapter.dropsRepeats && adapter.sendEmail),
    sms: Boolean(adapter.dropsRepeats),
  },
});
