export const contentsByUri = new Map();

/** A download of any other URL fails midway. */
export const responsesByUrl = new Map();

export const Paths = { document: { uri: 'file:///documents' }, cache: { uri: 'file:///cache' } };

const directoryUris = new Set();

export function resetFileSystem() {
  [contentsByUri, responsesByUrl, directoryUris].forEach((collection) => collection.clear());
}

class Entry {
  /** Takes a directory and a name, or a whole URI. */
  constructor(parent, name) {
    this.name = name;
    this.uri = name === undefined ? parent : `${parent.uri}/${name}`;
  }
}

export class File extends Entry {
  /** Leaves a partial file after a failure, as Android does. */
  static async downloadFileAsync(url, file, { idempotent = false } = {}) {
    if (file.exists && !idempotent) throw new Error(`${file.uri} already exists`);
    contentsByUri.set(file.uri, responsesByUrl.get(url) ?? 'partial content');
    if (!responsesByUrl.has(url)) throw new Error(`Unable to download ${url}`);
    return file;
  }

  get exists() {
    return contentsByUri.has(this.uri);
  }

  write(content) {
    contentsByUri.set(this.uri, content);
  }

  copy(destination) {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    contentsByUri.set(destination.uri, contentsByUri.get(this.uri));
  }

  move(directory) {
    const destination = new File(directory, this.name);
    if (!directoryUris.has(directory.uri)) throw new Error(`${directory.uri} does not exist`);
    if (destination.exists) throw new Error(`${destination.uri} already exists`);
    contentsByUri.set(destination.uri, contentsByUri.get(this.uri));
    this.delete();
    this.uri = destination.uri;
  }

  delete() {
    if (!contentsByUri.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }
}

export class Directory extends Entry {
  create({ idempotent = false } = {}) {
    if (directoryUris.has(this.uri) && !idempotent) throw new Error(`${this.uri} already exists`);
    directoryUris.add(this.uri);
  }

  list() {
    const prefix = `${this.uri}/`;
    return [...contentsByUri.keys()]
      .filter((uri) => uri.startsWith(prefix))
      .map((uri) => new File(this, uri.slice(prefix.length)));
  }
}
