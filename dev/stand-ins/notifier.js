const UNREACHABLE = /0000$/;

/**
 * Texts and pushes, kept in memory. It refuses for good any number that ends
 * in 0000, and everything for now while `isDown`.
 */
export class NotifierStandIn {
  texts = [];
  pushes = [];
  isDown = false;
  dropsRepeats = true;

  #keys = new Set();
  #receive;

  async send(userId, title, body, { path }) {
    this.#requireService();
    this.pushes.push({ userId, title, body, path });
  }

  async sendSms(customerId, text, { key, to }) {
    this.#requireService();

    if (this.#keys.has(key)) return;

    if (UNREACHABLE.test(to)) {
      const error = new Error('This number cannot receive texts');

      throw Object.assign(error, { kind: 'refused' });
    }

    this.#keys.add(key);
    this.texts.push({ customerId, to, text });
  }

  onText(receive) {
    this.#receive = receive;
  }

  /** Plays a customer's reply: `{companyId, from, text}`. */
  reply(text) {
    return this.#receive(text);
  }

  #requireService() {
    if (this.isDown) throw new Error('The messaging service is down');
  }
}
