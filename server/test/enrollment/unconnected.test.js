import { expect, it } from 'vitest';

import { useServer } from '../support/use-server.js';
import { openForm } from './visitor.js';

const server = useServer({ connected: false });

it('takes no card where no payment service is connected', async () => {
  const form = await openForm(server);
  const page = await server.nobody.get(form.at('enrollment'));
  const { customer, needsCard } = await form.enroll();

  expect([page.takesCards, needsCard, customer.status]).toEqual([
    false,
    false,
    'active',
  ]);
});
