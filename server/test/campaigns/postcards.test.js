import { expect, it } from 'vitest';

import { enterCard } from '../support/cards.js';
import { fileForm } from '../support/client.js';
import { useServer } from '../support/use-server.js';
import { setUp } from './support.js';

const server = useServer();

// Each house is 22 metres north of the one before.
const ADDRESS_FILE = `LON,LAT,NUMBER,STREET,POSTCODE
-84.39,33.7500,2,Oak St,30301
-84.39,33.7502,4,Oak St,30301
-84.39,33.7504,6,Oak St,30301
-84.39,33.7506,10,Oak St,30301
-84.39,33.7508,12,Oak St,30301
-84.39,33.7499,1,Border Rd,30303`;

const at = (streetLine) => ({ address: `${streetLine}, Atlanta, GA 30301` });

async function setUpPostcard() {
  const company = await setUp(server);
  const { owner } = company;
  const { id } = await owner.post('C/campaigns', {
    name: 'Spring',
    kind: 'postcard',
  });
  const readBatch = (batch) => owner.get(`C/postcard-batches/${batch.id}`);

  return {
    ...company,
    readBatch,
    makeBatch: async (input) =>
      readBatch(await owner.post(`C/campaigns/${id}/batches`, input)),
  };
}

const streetsIn = ({ recipients }) =>
  recipients.map(({ streetLine }) => streetLine);

it('finds the neighbors in reach who could sign up, nearest first', async () => {
  const { owner, add, makeBatch } = await setUpPostcard();
  const nearby = { audience: 'neighbors', metres: 76 };

  await owner.post('C/address-points', fileForm(ADDRESS_FILE, 'town.csv'));
  await add(at('2 Oak Street'));
  await add({ ...at('4 Oak St Apt B'), planId: null });

  expect(await owner.post('C/postcard-batches/preview', nearby)).toEqual({
    count: 2,
    hasMore: false,
  });
  expect(streetsIn(await makeBatch(nearby))).toEqual(['6 Oak St', '10 Oak St']);
  expect(streetsIn(await makeBatch({ ...nearby, maxCards: 1 }))).toEqual([
    '6 Oak St',
  ]);

  const next = { ...nearby, metres: 152, maxCards: 1, skipMailed: true };

  expect(streetsIn(await makeBatch(next))).toEqual(['12 Oak St']);
});

it('addresses one card to each home of a filtered audience', async () => {
  const { add, makeBatch } = await setUpPostcard();
  const lead = { planId: null, tags: ['fair'] };

  await add({ ...at('2 Oak St'), tags: ['fair'] });
  await add({ ...at('4 Oak St'), planId: null });
  await add({ ...at('6 Oak Street'), ...lead });
  await add({ ...at('6 Oak St'), ...lead, name: 'Ana Ruiz' });

  const batch = await makeBatch({ audience: 'lead', filter: { tag: 'fair' } });

  expect(batch.recipients).toEqual([
    { name: 'Ana Ruiz', streetLine: '6 Oak St', townLine: 'Atlanta GA 30301' },
  ]);
  await expect(makeBatch({ audience: 'waitlist' })).rejects.toThrow(
    'no_audience',
  );
});

it("credits a sign-up to its batch, and never reuses a deleted batch's code", async () => {
  const { owner, plan, add, makeBatch, readBatch } = await setUpPostcard();
  const site = `/public/${owner.slug}`;

  await add();

  const batch = await makeBatch({ audience: 'active' });
  const link = new URL(batch.link);
  const setup = await server.nobody.post(`${site}/card-setups`);

  await enterCard(setup);
  await server.nobody.post(`${site}/enrollments`, {
    ...at('8 Oak St'),
    name: 'Ana Ruiz',
    email: 'ana@example.com',
    planId: plan.id,
    acceptTerms: true,
    cardSetupId: setup.id,
    source: link.searchParams.get('source'),
  });

  expect(link.pathname).toBe(`/join/${owner.slug}`);
  expect(await readBatch(batch)).toMatchObject({
    signUpCount: 1,
    signUps: [{ name: 'Ana Ruiz' }],
  });

  await owner.delete(`C/postcard-batches/${batch.id}`);

  expect(await makeBatch({ audience: 'active' })).toMatchObject({
    number: 2,
    signUpCount: 0,
  });
});

it('forgets the address of someone whose account is deleted', async () => {
  const { owner, add, makeBatch, readBatch } = await setUpPostcard();
  const lead = await add({ planId: null });
  const batch = await makeBatch({ audience: 'lead' });

  await owner.delete(`C/customers/${lead.id}`);

  expect((await readBatch(batch)).recipients).toEqual([]);
});
