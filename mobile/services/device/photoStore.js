import { Directory, File, Paths } from 'expo-file-system';

import { newId } from '../../utils/newId';
import { filePartOf } from './filePart';

// The system may empty the cache, and an iOS update moves the documents folder.
// So photos wait in the documents folder, and only their names are saved.
const folder = () => new Directory(Paths.document, 'queued-photos');
const fileOf = (name) => new File(folder(), name);

export const photoStore = {
  async keep(photo) {
    const name = `${newId()}.jpg`;

    folder().create({ idempotent: true });
    await new File(photo.uri).copy(fileOf(name));

    return name;
  },

  uriOf: async (name) => (fileOf(name).exists ? fileOf(name).uri : null),

  formPartOf: async (name) =>
    fileOf(name).exists ? filePartOf(fileOf(name).uri) : null,

  async discard(name) {
    if (fileOf(name).exists) fileOf(name).delete();
  },
};
