import { expect, it } from 'vitest';

import { fileForm } from '../support/client.js';
import { makePhoto, WEEKLY } from '../support/company.js';
import { signUp } from '../support/people.js';
import { useServer } from '../support/use-server.js';

const server = useServer();

const KEY = { 'Idempotency-Key': 'one-tap' };

const race = (count, send) => Promise.all(Array.from({ length: count }, send));

it('gives racing repeats one effect and the same record', async () => {
  const owner = await signUp(server);

  const plans = await race(30, () => owner.post('C/plans', WEEKLY, KEY));

  expect(plans).toEqual(Array(30).fill(plans[0]));
  expect((await owner.get('C/plans')).items).toEqual([plans[0]]);
});

it('does the same for a write that runs outside a transaction', async () => {
  const owner = await signUp(server);
  const form = fileForm(await makePhoto(), 'bin.jpg');

  const photos = await race(4, () => owner.post('/media', form, KEY));

  expect(new Set(photos.map(({ path }) => path)).size).toBe(1);
});

it('refuses a key that comes back with another body', async () => {
  const owner = await signUp(server);

  await owner.post('C/plans', WEEKLY, KEY);

  const other = await owner.try.post('C/plans', { ...WEEKLY, name: 'B' }, KEY);

  expect(other.body.code).toBe('key_reused');
});

it("keeps each caller's keys apart", async () => {
  const owners = [await signUp(server), await signUp(server)];

  for (const owner of owners) {
    const plan = await owner.post('C/plans', WEEKLY, KEY);

    expect(plan.companyId).toBe(owner.companyId);
  }
});
