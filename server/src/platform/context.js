import { dateIn } from '@curbloop/domain/dates';
import { OFFICE } from '@curbloop/domain/roles';

/**
 * The first argument of every command and query: the company, who is acting
 * (null for the system and the public), and the server's services.
 */
export class Context {
  #platform;

  constructor(platform, company = null, actor = null) {
    this.#platform = platform;

    this.company = company;
    this.actor = actor;

    this.settings = platform.settings;
    this.database = platform.database;
    this.billing = platform.billing;
    this.notifier = platform.notifier;
    this.files = platform.files;
    this.signer = platform.signer;
    this.log = platform.log;
  }

  for(company, actor = null) {
    return new Context(this.#platform, company, actor);
  }

  now() {
    return this.#platform.clock.now();
  }

  today() {
    return dateIn(this.now(), this.company.timeZone);
  }

  /** The full address of a page of the app. */
  appLink(path) {
    return `${this.settings.appUrl}${path}`;
  }

  /** Rows from SQL with `$named` values. It must filter by `$companyId`. */
  sql(text, values) {
    if (!text.includes('$companyId')) {
      throw new Error('A query must be scoped with $companyId');
    }

    return this.database.sql(text, { ...values, companyId: this.company.id });
  }

  /** Joins the open transaction or starts one. A deadlock runs `work` again. */
  transaction(work) {
    return this.database.transaction(work);
  }

  /** Makes this company's other transactions with this name wait their turn. */
  async lock(name) {
    await this.sql(
      'SELECT pg_advisory_xact_lock(hashtext($companyId), hashtext($name))',
      { name },
    );
  }

  /** Runs the event's listeners, lowest module first, in this transaction. */
  emit(event, payload) {
    return this.transaction(() =>
      this.#platform.events.emit(this, event, payload),
    );
  }

  /** Queues one job, or an array of them, to run once this has committed. */
  enqueue(name, data, options) {
    const { queue } = this.#platform;

    return queue.send(name, this.company?.id, [data].flat(), options);
  }

  /**
   * Sends a socket event once this has committed. The audience is any of
   * `{roles, userIds, memberIds, customerIds}`.
   */
  publish(audience, event, payload) {
    const { realtime } = this.#platform;

    return realtime.publish(this.company.id, audience, event, payload);
  }

  /** Tells open apps to fetch these resources again. */
  changed(resources, audience = { roles: OFFICE }) {
    return this.publish(audience, 'changed', { resources });
  }

  /** Closes these devices' sockets once this has committed. */
  disconnect(deviceIds) {
    return this.#platform.realtime.disconnect(this.company.id, { deviceIds });
  }

  /**
   * Counts one try by `key` against a `{name, points, seconds}` rule, or
   * refuses with 429. A rollback does not undo it; the function it gives does.
   */
  limit(rule, key) {
    return this.#platform.rateLimits.count(rule, key);
  }
}
