/** File contents by URI. */
export const fileContents = new Map();

function joinUri(parts) {
  const uri = parts.map((part) => part.uri ?? part).join('/');
  if (!/^(file|content):\/\//.test(uri)) {
    throw new Error(`URI must be absolute, received "${uri}"`);
  }
  return uri;
}

export const Paths = { cache: 'file:///app%20data/cache' };

export class File {
  static pickFileAsync = jest.fn();

  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  get exists() {
    return fileContents.has(this.uri);
  }

  get size() {
    return fileContents.get(this.uri)?.length ?? 0;
  }

  readContent() {
    if (!this.exists) {
      throw new Error(`${this.uri} does not exist`);
    }
    return fileContents.get(this.uri);
  }

  write(content) {
    fileContents.set(this.uri, content);
  }

  async text() {
    return this.readContent();
  }

  /** Asynchronous and refuses to overwrite, like the native method. */
  async copy(destination) {
    await new Promise((resolve) => setTimeout(resolve));
    if (destination.exists) {
      throw new Error(`${destination.uri} already exists`);
    }
    destination.write(this.readContent());
  }

  delete() {
    this.readContent();
    fileContents.delete(this.uri);
  }
}

export class Directory extends File {
  create() {
    this.write('');
  }

  delete() {
    super.delete();
    [...fileContents.keys()]
      .filter((uri) => uri.startsWith(this.uri))
      .forEach((uri) => fileContents.delete(uri));
  }
}
