/** expo-file-system's File and Directory, which throw where the Swift and Kotlin sources do. */

/** The text of each file, by URI. */
export const files = new Map<string, string>();
const directories = new Set<string>();

export function resetFileSystem() {
  files.clear();
  directories.clear();
}

function getParentUri(uri: string) {
  return uri.slice(0, uri.lastIndexOf('/'));
}

function requireExistence({ uri, exists }: File | Directory, isExpected: boolean) {
  if (exists !== isExpected) {
    throw new Error(`${uri} ${exists ? 'already exists' : 'does not exist'}`);
  }
}

export const Paths = { cache: 'file:///cache', document: 'file:///documents', availableDiskSpace: 5_000 };

export class Directory {
  readonly uri: string;

  constructor(...segments: string[]) {
    this.uri = segments.join('/');
  }

  get exists() {
    return directories.has(this.uri);
  }

  create({ idempotent = false } = {}) {
    if (!idempotent) {
      requireExistence(this, false);
    }
    directories.add(this.uri);
  }

  list() {
    requireExistence(this, true);
    return [...files.keys()].filter((uri) => getParentUri(uri) === this.uri).map((uri) => new File(uri));
  }

  delete() {
    this.list().forEach((file) => file.delete());
    directories.delete(this.uri);
  }
}

export class File {
  readonly uri: string;

  constructor(...segments: string[]) {
    this.uri = segments.join('/');
  }

  get exists() {
    return files.has(this.uri);
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  get size() {
    return files.get(this.uri)?.length ?? 0;
  }

  get parentDirectory() {
    return new Directory(getParentUri(this.uri));
  }

  async text() {
    requireExistence(this, true);
    return files.get(this.uri);
  }

  write(text: string) {
    requireExistence(this.parentDirectory, true);
    files.set(this.uri, text);
  }

  move(destination: File) {
    requireExistence(destination, false);
    destination.write(files.get(this.uri) ?? '');
    this.delete();
  }

  delete() {
    requireExistence(this, true);
    files.delete(this.uri);
  }
}
