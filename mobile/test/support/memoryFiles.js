/** Stands in for the part of expo-file-system that the app uses. */
const contents = new Map();

const join = (parts) => parts.map((part) => part.uri ?? part).join('/');

export class Directory {
  constructor(...parts) {
    this.uri = join(parts);
  }

  create() {}
}

export class File {
  constructor(...parts) {
    this.uri = join(parts);
  }

  get exists() {
    return contents.has(this.uri);
  }

  create = () => this.write('');
  write = (content) => contents.set(this.uri, content);
  copy = (target) => target.write(contents.get(this.uri));
  delete = () => contents.delete(this.uri);
}

export const Paths = { document: 'file:///documents', cache: 'file:///cache' };

/** What an iOS update does to the documents folder. */
export function moveDocuments(folder) {
  for (const [uri, content] of [...contents]) {
    contents.delete(uri);
    contents.set(uri.replace(Paths.document, folder), content);
  }

  Paths.document = folder;
}
