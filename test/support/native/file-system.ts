// As much of expo-file-system as the app uses, in memory.
export const files = new Map();

export const Paths = { cache: { uri: 'file:///cache' }, document: { uri: 'file:///documents' } };

const uriOf = (parts) => parts.map((part) => part.uri ?? part).join('/');

export class Directory {
  constructor(...parts) {
    this.uri = uriOf(parts);
  }
  get exists() {
    return [...files.keys()].some((uri) => uri.startsWith(`${this.uri}/`));
  }
  delete() {
    for (const uri of files.keys()) if (uri.startsWith(`${this.uri}/`)) files.delete(uri);
  }
}

export class File {
  constructor(...parts) {
    this.uri = uriOf(parts);
  }
  create() {
    this.write('');
  }
  write(contents) {
    files.set(this.uri, Buffer.from(contents));
  }
}
