import { access, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/**
 * File storage in a folder, which several processes may share. Names come
 * from the server, never from a caller. `contents` is a Buffer or a stream.
 * Reading fails with the code ENOENT only where that one file is missing.
 */
export function createFolderStorage(folder) {
  const pathOf = (name) => join(folder, name);

  // A folder that vanishes is a lost mount. Making it again would put photos
  // on a disk where nobody looks for them.
  const requireFolder = () =>
    access(folder).catch((cause) => {
      throw new Error(`The files folder is out of reach (${cause.code})`);
    });

  return {
    async write(name, contents) {
      await requireFolder();
      await mkdir(dirname(pathOf(name)), { recursive: true });
      await writeFile(pathOf(name), contents, { flush: true });
    },

    async read(name) {
      await requireFolder();

      return readFile(pathOf(name));
    },

    async remove(name) {
      await requireFolder();
      await rm(pathOf(name), { force: true });
    },
  };
}
