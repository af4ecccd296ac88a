import sharp from 'sharp';
import { expect, it } from 'vitest';

import { fileForm } from '../support/client.js';
import { makePhoto } from '../support/company.js';
import { signUp } from '../support/people.js';
import { useServer } from '../support/use-server.js';

const server = useServer();

async function upload(contents) {
  const owner = await signUp(server);

  return owner.try.post('/media', fileForm(contents, 'photo.jpg'));
}

it('serves a photo shrunk, and without its metadata', async () => {
  const original = await sharp(await makePhoto({ width: 3000, height: 1500 }))
    .withExif({ IFD0: { Artist: 'A driver' } })
    .toBuffer();

  const { body } = await upload(original);
  const response = await fetch(server.url + body.url);
  const { width, exif } = await sharp(await response.arrayBuffer()).metadata();

  expect(response.headers.get('Content-Type')).toBe('image/jpeg');
  expect({ width, exif }).toEqual({ width: 2000, exif: undefined });
});

it('serves a photo only by a signed link that is still fresh', async () => {
  const { body } = await upload(await makePhoto());
  const statusOf = async (path) => (await server.nobody.try.get(path)).status;

  expect(await statusOf(`/media/${body.path}`)).toBe(404);
  expect(await statusOf(body.url.replace('expires=', 'expires=9'))).toBe(404);
  expect(await statusOf(body.thumbnailUrl)).toBe(200);

  await server.travelTo('2027-01-08 12:01');

  expect(await statusOf(body.url)).toBe(404);
});

it.each([
  ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['text', 'not a photo'],
  ['an empty file', ''],
])('refuses %s', async (_kind, contents) => {
  expect(await upload(contents)).toMatchObject({
    status: 422,
    body: { code: 'not_a_photo' },
  });
});
