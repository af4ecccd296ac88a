import { expect, it } from 'vitest';

import { useServer } from '../support/use-server.js';
import { startStory } from './story.js';

const server = useServer({ connected: false });

it('with no processor, emails invoices, takes checks and offers no card', async () => {
  const story = await startStory(server);
  const invoice = await story.visit();
  const setup = await story.owner.try.post(
    `C/customers/${story.customer.id}/card-setups`,
  );

  expect(setup.body.code).toBe('not_connected');
  expect((await story.act(invoice, 'retry')).body.code).toBe('no_card');
  expect(await server.emailsTo(story.customer.email)).toContainEqual(
    expect.objectContaining({
      text: expect.stringContaining('Amount due: $20.00'),
    }),
  );

  await story.act(invoice, 'payments', { method: 'check', cents: 2000 });

  expect(
    (await story.act(invoice, 'refund', { cents: 2000 })).body.status,
  ).toBe('refunded');
});
