import { Directory, File, Paths } from 'expo-file-system';

const folder = () => new Directory(Paths.cache, 'offline-photos');
const fileOf = (name) => new File(folder(), name);

/** Copies of the server's photos, whose own links expire within hours. */
export const offlinePhotos = {
  names: async () =>
    folder().exists
      ? folder()
          .list()
          .map(({ name }) => name)
      : [],

  async download(name, url) {
    folder().create({ idempotent: true });
    await File.downloadFileAsync(url, fileOf(name), { idempotent: true });
  },

  uriOf: async (name) => (fileOf(name).exists ? fileOf(name).uri : null),

  async discard(name) {
    if (fileOf(name).exists) fileOf(name).delete();
  },
};
