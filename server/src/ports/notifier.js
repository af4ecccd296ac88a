/**
 * The Notifier interface. A method resolves once the channel has accepted the
 * message. Its last argument always carries `companyId`.
 *
 *   send(userId, title, body, { companyId, path })
 *   sendSms(customerId, text, { companyId, to })
 *   sendEmail(to, subject, body, { companyId, senderName, replyTo, html,
 *                                  headers, attachments })
 *   onText(receive)   keeps `receive({ companyId, from, text })`, to call it
 *                     with each inbound text
 *   routes            an Express router, served under /notifier-adapter
 *
 * A failure is an Error whose `kind` is `refused` (this message can never go)
 * or `settings` (none can until the operator acts). Any other is tried again.
 *
 * An adapter has whichever of these it can serve; SMTP sends the email.
 */
export const createNotifier = (mail, adapter = {}) => ({
  sendEmail: adapter.sendEmail?.bind(adapter) ?? mail.sendEmail,
  send: adapter.send?.bind(adapter),
  sendSms: adapter.sendSms?.bind(adapter),
  onText: adapter.onText?.bind(adapter),
  routes: adapter.routes,
});
