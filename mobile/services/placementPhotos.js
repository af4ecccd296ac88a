import { mediaUrl } from '../utils/mediaUrl';
import { offlinePhotos } from './device/offlinePhotos';

const nameOf = ({ path }) => path.split('/').at(-1);

async function keepOnly(photos) {
  const wanted = new Map(photos.map((photo) => [nameOf(photo), photo]));

  for (const name of await offlinePhotos.names()) {
    if (!wanted.delete(name)) await offlinePhotos.discard(name);
  }

  // Android leaves behind the part of a download that was cut short.
  for (const [name, { thumbnailUrl }] of wanted) {
    await offlinePhotos
      .download(name, mediaUrl(thumbnailUrl))
      .catch(() => offlinePhotos.discard(name));
  }
}

let keeping = Promise.resolve();

/** Has the device hold these photos and no others. A failure waits for the next call. */
export function keepPlacementPhotos(photos) {
  keeping = keeping.then(() => keepOnly(photos)).catch(() => {});
}

export const keptPlacementPhoto = (photo) => offlinePhotos.uriOf(nameOf(photo));
