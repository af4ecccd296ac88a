import { expect, it } from 'vitest';

import { uploadPhoto } from '../support/company.js';
import { useServer } from '../support/use-server.js';
import { addCorrespondent, openCrew, say } from './crew.js';

const server = useServer();

const statusOf = async (url) => (await server.nobody.try.get(url)).status;

/** Deletes a message, and gives the statuses of its photo's two links. */
async function remove(client, { id, photo }) {
  await client.delete(`C/messages/${id}`);
  await server.finishJobs();

  return Promise.all([photo.url, photo.thumbnailUrl].map(statusOf));
}

it('deletes a photo with the last message that shows it', async () => {
  const { dee, everyone } = await openCrew(server);
  const photoPath = await uploadPhoto(dee);
  const first = await say(dee, everyone, { text: 'Look', photoPath });
  const second = await say(dee, everyone, { text: 'Again', photoPath });

  expect(await remove(dee, first)).toEqual([200, 200]);
  expect(await remove(dee, second)).toEqual([404, 404]);
});

it("keeps a deleted message's photo that is in use elsewhere", async () => {
  const crew = await openCrew(server);
  const { owner, sam, everyone } = crew;
  const logoPath = await uploadPhoto(owner);
  const placementPhotoPath = await uploadPhoto(owner);

  await owner.patch('C', { logoPath });
  await addCorrespondent(server, crew, { placementPhotoPath });

  for (const photoPath of [logoPath, placementPhotoPath]) {
    const message = await say(sam, everyone, { text: 'Look', photoPath });

    expect(await remove(sam, message)).toEqual([200, 200]);
  }
});
