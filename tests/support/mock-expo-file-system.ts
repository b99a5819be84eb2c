// An in-memory expo-file-system that throws where the Swift and Kotlin implementations throw.

export const fileContents = new Map<string, Uint8Array>();
const directoryUris = new Set<string>();

function joinSegments(segments) {
  return segments.map((segment) => segment.uri ?? segment).join('/');
}

function assertExists(entry) {
  if (!entry.exists) {
    throw new Error(`uri=${entry.uri} does not exist`);
  }
}

export class Directory {
  constructor(...segments) {
    this.uri = joinSegments(segments);
  }

  get exists() {
    return this.listUris().length > 0;
  }

  listUris() {
    const uris = [...directoryUris, ...fileContents.keys()];
    return uris.filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }

  create() {
    directoryUris.add(this.uri);
  }

  delete() {
    assertExists(this);

    for (const uri of this.listUris()) {
      directoryUris.delete(uri);
      fileContents.delete(uri);
    }
  }
}

export class File {
  static downloadFileAsync = jest.fn();

  constructor(...segments) {
    this.uri = joinSegments(segments);

    if (/[[\]^|]/.test(this.uri)) {
      throw new Error(`Illegal character in uri=${this.uri}`);
    }
  }

  get exists() {
    return fileContents.has(this.uri);
  }

  get size() {
    return fileContents.get(this.uri)?.length ?? 0;
  }

  get contentUri() {
    return this.uri.replace('file://', 'content://provider');
  }

  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }

  write(bytes) {
    assertExists(this.parentDirectory);
    fileContents.set(this.uri, bytes);
  }

  delete() {
    assertExists(this);
    fileContents.delete(this.uri);
  }

  move(destination) {
    if (destination.exists) {
      throw new Error(`uri=${destination.uri} already exists`);
    }

    destination.write(fileContents.get(this.uri));
    this.delete();
    this.uri = destination.uri;
  }

  open() {
    const bytes = fileContents.get(this.uri) ?? new Uint8Array();

    return {
      offset: 0,
      close: closeFileHandle,
      readBytes(length) {
        return bytes.slice(this.offset, this.offset + length);
      },
    };
  }
}

export const Paths = {
  cache: new Directory('file:///cache'),
  document: new Directory('file:///documents'),
};

export const closeFileHandle = jest.fn();

export function resetFileSystem() {
  fileContents.clear();
  directoryUris.clear();
}
