import { createStore, del, get, set } from 'idb-keyval';

import { newId } from '../../utils/newId';
import { filePartOf } from './filePart';

// A `blob:` address dies with its page, so the Blob itself is what is saved.
const blobs = createStore('curbloop-photos', 'queued');
const addresses = new Map();

export const photoStore = {
  async keep(photo) {
    const name = `${newId()}.jpg`;

    await set(name, await filePartOf(photo.uri), blobs);

    return name;
  },

  async uriOf(name) {
    const blob = await get(name, blobs);

    if (!blob) return null;
    if (!addresses.has(name)) addresses.set(name, URL.createObjectURL(blob));

    return addresses.get(name);
  },

  formPartOf: async (name) => (await get(name, blobs)) ?? null,

  async discard(name) {
    await del(name, blobs);

    URL.revokeObjectURL(addresses.get(name));
    addresses.delete(name);
  },
};
