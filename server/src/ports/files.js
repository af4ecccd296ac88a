import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/**
 * File storage in a folder, which several processes may share. Names come
 * from the server, never from a caller. `contents` is a Buffer or a stream.
 */
export function createFolderStorage(folder) {
  const pathOf = (name) => join(folder, name);

  return {
    pathOf,

    async write(name, contents) {
      await mkdir(dirname(pathOf(name)), { recursive: true });
      await writeFile(pathOf(name), contents, { flush: true });
    },

    read: (name) => readFile(pathOf(name)),

    remove: (name) => rm(pathOf(name), { force: true }),
  };
}
