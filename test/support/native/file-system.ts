// As much of expo-file-system as the app uses, in memory.
import { Platform } from 'react-native';

export const files = new Map();

export const Paths = { cache: { uri: 'file:///cache' }, document: { uri: 'file:///documents' } };

/** The library escapes only some characters, and Android then reads the result as a `java.net.URI`. */
function uriOf([first, ...names]) {
  const uri = [first.uri ?? first, ...names.map((name) => name.replace(/[% ?#]/g, encodeURIComponent))].join('/');
  if (Platform.OS === 'android' && /[[\]{}^`| ]/.test(uri)) throw new Error(`Illegal character in path: ${uri}`);
  return uri;
}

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
  static downloadFileAsync = jest.fn(async (url, file, { idempotent }) => {
    if (file.exists && !idempotent) throw new Error(`${file.uri} already exists.`);
    file.write(`The answer from ${url}`);
    return file;
  });

  constructor(...parts) {
    this.uri = uriOf(parts);
  }
  get name() {
    return decodeURIComponent(this.uri.split('/').at(-1));
  }
  get exists() {
    return files.has(this.uri);
  }
  get size() {
    return files.get(this.uri)?.length ?? 0;
  }
  create({ overwrite } = {}) {
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists.`);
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
