import { readdir } from 'node:fs/promises';
import { parse } from 'node:path';

import { storePhoto } from '@curbloop/server/modules/media';
import { describe, expect, it } from 'vitest';

import {
  addCustomer,
  makePhoto,
  openCompany,
  uploadPhoto,
} from '../support/company.js';
import { useServer } from '../support/use-server.js';

const server = useServer();

/** A stored photo is two files: itself and its thumbnail. */
async function countFiles(path) {
  await server.finishJobs();

  const files = await readdir(server.filesDir, { recursive: true });

  return files.filter((file) => file.includes(parse(path).name)).length;
}

const addPostcard = (owner) =>
  owner.post('C/campaigns', { name: 'Spring', kind: 'postcard' });

const setPostcardPhoto = (owner, { id, design }, photoPath) =>
  owner.patch(`C/campaigns/${id}`, { design: { ...design, photoPath } });

/** Each makes a record, and gives its address and the way to set its photo. */
const RECORDS = {
  logo: ({ owner }) => ({
    url: 'C',
    show: (logoPath) => owner.patch('C', { logoPath }),
  }),

  async placement(company) {
    const url = `C/customers/${(await addCustomer(company)).id}`;
    const show = (placementPhotoPath) =>
      company.owner.patch(url, { placementPhotoPath });

    return { url, show };
  },

  async postcard({ owner }) {
    const postcard = await addPostcard(owner);
    const show = (path) => setPostcardPhoto(owner, postcard, path);

    return { url: `C/campaigns/${postcard.id}`, show };
  },
};

describe.each(Object.keys(RECORDS))('a %s photo', (kind) => {
  it('leaves the disk when it is replaced or removed', async () => {
    const company = await openCompany(server);
    const { owner } = company;
    const { url, show } = await RECORDS[kind](company);
    const first = await uploadPhoto(owner);
    const second = await uploadPhoto(owner);

    await show(first);
    await owner.patch(url, { name: 'Another name' });

    expect(await countFiles(first)).toBe(2);

    await show(second);

    expect(await countFiles(first)).toBe(0);
    expect(await countFiles(second)).toBe(2);

    await show(null);

    expect(await countFiles(second)).toBe(0);
  });
});

it('keeps a replaced photo until the last record that shows it goes', async () => {
  const { owner } = await openCompany(server);
  const postcard = await addPostcard(owner);
  const path = await uploadPhoto(owner);

  await setPostcardPhoto(owner, postcard, path);
  await owner.patch('C', { logoPath: path });
  await owner.patch('C', { logoPath: null });

  expect(await countFiles(path)).toBe(2);

  await owner.delete(`C/campaigns/${postcard.id}`);

  expect(await countFiles(path)).toBe(0);
});

it('removes an upload that no record has taken in 90 days', async () => {
  const { owner } = await openCompany(server);
  const ctx = await server.contextOf(owner);
  const abandoned = await uploadPhoto(owner);
  const attached = await uploadPhoto(owner);
  const setDirectly = await storePhoto(ctx, await makePhoto());

  await setPostcardPhoto(owner, await addPostcard(owner), attached);
  await ctx.sql(
    'UPDATE companies SET logo_path = $setDirectly WHERE id = $companyId',
    { setDirectly },
  );
  await server.travelTo('2027-04-07 10:00');

  expect(await countFiles(abandoned)).toBe(2);

  await server.travelTo('2027-04-09 10:00');

  expect(await countFiles(abandoned)).toBe(0);
  expect(await countFiles(attached)).toBe(2);
  expect(await countFiles(setDirectly)).toBe(2);
});
