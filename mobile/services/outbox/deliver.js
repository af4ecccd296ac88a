import { i18n } from '../../localization';
import { request } from '../api/client';
import { mediaApi } from '../api/media';
import { photoStore } from '../device/photoStore';

/** A photo's path joins its field where that is a list, and else fills it. */
const withPhoto = (body, { field, path }) => ({
  ...body,
  [field]: Array.isArray(body[field]) ? [...body[field], path] : path,
});

async function uploadPhoto(item, photo) {
  const file = await photoStore.formPartOf(photo.name);

  if (!file) throw new Error(i18n.t('Its photo is no longer on this device.'));

  const { path } = await mediaApi.upload(file);

  return {
    photos: item.photos.map((each) =>
      each === photo ? { ...photo, path } : each,
    ),
  };
}

async function sendRequest({ id, method, url, body, photos }) {
  const result = await request({
    method,
    url,
    data: photos.reduce(withPhoto, body),
    headers: { 'Idempotency-Key': id },
  });

  return { status: 'sent', result };
}

/**
 * Takes an item one step on, and gives what changed. Each step is saved before
 * the next, so a replay sends the same body under the same key.
 */
export function deliverStep(item) {
  const photo = item.photos.find(({ path }) => !path);

  return photo ? uploadPhoto(item, photo) : sendRequest(item);
}
