// As much of expo-file-system as the app uses, in memory.
export const files = new Map();

export const Paths = { cache: { uri: 'file:///cache' }, document: { uri: 'file:///documents' } };

const uriOf = (parts) => parts.map((part) => part.uri ?? part).join('/');

export class Directory {
  constructor(...parts) {
    this.uri = uriOf(parts);
  }
  get exists() {
    return this.list().length > 0;
  }
  create() {}
  list() {
    return [...files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
  }
  delete() {
    for (const file of this.list()) file.delete();
  }
}

export class File {
  constructor(...parts) {
    this.uri = uriOf(parts);
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
  get exists() {
    return files.has(this.uri);
  }
  get size() {
    return files.get(this.uri)?.length ?? 0;
  }
  create() {
    this.write('');
  }
  write(contents) {
    files.set(this.uri, Buffer.from(contents));
  }
  async bytes() {
    if (!this.exists) throw new Error(`${this.uri} doesn’t exist.`);
    return new Uint8Array(files.get(this.uri));
  }
  async move(destination) {
    destination.write(files.get(this.uri));
    this.delete();
    this.uri = destination.uri;
  }
  delete() {
    if (!files.delete(this.uri)) throw new Error(`${this.uri} doesn’t exist.`);
  }
}
