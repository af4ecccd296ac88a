import { createStore, del, get, keys, set } from 'idb-keyval';

const blobs = createStore('curbloop-offline-photos', 'photos');

export const offlinePhotos = {
  names: () => keys(blobs),

  async download(name, url) {
    const response = await fetch(url);

    if (response.ok) await set(name, await response.blob(), blobs);
  },

  async uriOf(name) {
    const blob = await get(name, blobs);

    return blob ? URL.createObjectURL(blob) : null;
  },

  discard: (name) => del(name, blobs),
};
