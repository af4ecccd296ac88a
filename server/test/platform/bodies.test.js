import { expect, it } from 'vitest';

import { fileForm } from '../support/client.js';
import { addCustomer, makePhoto, openCompany } from '../support/company.js';
import { signUp } from '../support/people.js';
import { useServer } from '../support/use-server.js';

const server = useServer();

it('does not take a body of another type for an empty one', async () => {
  const company = await openCompany(server);
  const { owner } = company;
  const path = `C/customers/${(await addCustomer(company)).id}`;

  expect(
    await owner.try.post(
      `${path}/pause`,
      { until: '2027-02-01' },
      { 'Content-Type': 'application/x-www-form-urlencoded' },
    ),
  ).toMatchObject({ status: 415, body: { code: 'not_json' } });
  expect((await owner.get(path)).status).toBe('active');

  await owner.post(`${path}/pause`);

  expect((await owner.get(path)).status).toBe('paused');
});

it('refuses an upload whose field names would build lists', async () => {
  const owner = await signUp(server);
  const form = fileForm(await makePhoto(), 'photo.jpg', { 'a[99]': '1' });

  expect(await owner.try.post('/media', form)).toMatchObject({
    status: 400,
    body: { code: 'malformed' },
  });
});
