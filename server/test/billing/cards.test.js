import { bringAccountsForward } from '@curbloop/server/modules/billing';
import { describe, expect, it } from 'vitest';

import { enterCard } from '../support/cards.js';
import { signInAs } from '../support/people.js';
import { useServer } from '../support/use-server.js';
import {
  APPROVED,
  DECLINING,
  joinStory,
  processorLog,
  startStory,
} from './story.js';

const server = useServer();

const attach = ({ owner, customer }, setup) =>
  owner.try.put(`C/customers/${customer.id}/card`, { cardSetupId: setup.id });

describe('a card', () => {
  it('is on file only once the processor confirms it', async () => {
    const story = await startStory(server);
    const setup = await story.post('card-setups', {
      returnPath: '/wallet?view=balance',
    });

    expect((await attach(story, setup)).body.code).toBe('card_not_saved');
    expect(await enterCard(setup)).toBe(
      `${server.url}/wallet?view=balance&cardSetupId=${setup.id}`,
    );
    expect((await attach(await joinStory(server, story), setup)).status).toBe(
      422,
    );
    expect((await attach(story, setup)).body.card).toEqual({
      brand: 'Visa',
      last4: '4242',
      expMonth: 12,
      expYear: 2034,
      expired: false,
    });
  });

  it('is found and charged when its page was closed before leading back', async () => {
    const story = await startStory(server);
    const invoice = await story.visit();

    await enterCard(await story.post('card-setups'));
    await server.travelTo('2027-01-08 10:10');

    expect((await story.read(invoice)).status).toBe('paid');
  });

  it('that was removed is not brought back by importing again', async () => {
    const { owner, customer, wallet } = await startStory(server);
    const ctx = await server.contextOf(owner);

    const bringForward = () =>
      bringAccountsForward(ctx, [{ customer, customerRef: 'cus_1' }], {});

    await bringForward();
    expect((await wallet()).card).not.toBeNull();

    await owner.delete(`C/customers/${customer.id}/card`);
    await bringForward();
    expect((await wallet()).card).toBeNull();
  });

  it("page leads back into a phone's app", async () => {
    const { headers } = await server.nobody.try.get('/public/card-return');

    expect(headers.get('Location')).toBe('curbloop://card-return');
  });

  it('that is about to expire gets one warning', async () => {
    const story = await startStory(server, { card: { expiry: '01/27' } });

    const warnings = async () =>
      (await server.emailsTo(story.customer.email)).filter(({ subject }) =>
        /expire/.test(subject),
      );

    await server.travelTo('2027-01-11 03:00');
    expect(await warnings()).toEqual([]);

    await server.travelTo('2027-01-11 11:00');
    await server.travelTo('2027-01-12 11:00');
    expect(await warnings()).toMatchObject([
      {
        text: expect.stringContaining(
          'Visa 4242 expires at the end of January 2027',
        ),
      },
    ]);
  });

  it('goes with a deleted account, whose invoices stay', async () => {
    const story = await startStory(server, { card: APPROVED });

    await story.visit();
    await story.post('cancel', { reason: 'Moving away' });
    await story.owner.delete(`C/customers/${story.customer.id}`);

    expect((await story.wallet()).card).toBeNull();
    expect(await story.invoices()).toMatchObject([
      { status: 'paid', customerName: 'Deleted customer' },
    ]);
  });
});

describe('a customer', () => {
  it("can neither see nor pay a neighbour's invoice", async () => {
    const story = await startStory(server, { card: DECLINING });
    const { id } = await story.visit();
    const neighbour = await signInAs(
      server,
      (await joinStory(server, story)).customer,
    );
    const theirs = `C/customers/${story.customer.id}`;

    const answers = await Promise.all([
      neighbour.try.get(`C/invoices/${id}`),
      neighbour.try.post(`C/invoices/${id}/retry`),
      neighbour.try.get(`${theirs}/wallet`),
      neighbour.try.get(`${theirs}/wallet/changes`),
      neighbour.try.post(`${theirs}/wallet/pay`),
      neighbour.try.post(`${theirs}/card-setups`),
      neighbour.try.delete(`${theirs}/card`),
    ]);

    expect(answers.map(({ status }) => status)).toEqual(Array(7).fill(404));
    expect((await neighbour.get('C/invoices')).items).toEqual([]);
  });

  it("pays up to the first decline, and sees none of the office's notes", async () => {
    const story = await startStory(server, { card: DECLINING });
    const customer = await signInAs(server, story.customer);
    const invoice = await story.visit();

    await story.visit();
    await story.act(invoice, 'payments', {
      method: 'cash',
      cents: 500,
      note: 'Grudgingly',
    });
    await customer.post(`C/customers/${story.customer.id}/wallet/pay`);

    expect((await processorLog(server)).slice(2)).toEqual([
      'charge 1500 declined',
    ]);
    expect(
      JSON.stringify(await customer.get(`C/invoices/${invoice.id}`)),
    ).not.toMatch(/Grudgingly|Olive/);
  });
});
