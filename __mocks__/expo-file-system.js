// The part of expo-file-system that the app uses, in memory. Like the real one, it throws on a missing file or folder.
const storage = (globalThis.fileStorage ??= { files: new Map(), folders: new Set(), document: "file:///documents", full: false });

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join("/");
  }
  get name() {
    return this.uri.split("/").at(-1);
  }
}

class File extends Entry {
  get exists() {
    return storage.files.has(this.uri);
  }
  async copy(target) {
    if (!this.exists) throw new Error(`No such file: ${this.uri}`);
    if (!storage.folders.has(target.uri.slice(0, -target.name.length - 1))) throw new Error("The destination folder does not exist");
    if (storage.full) throw new Error("write failed: ENOSPC (No space left on device)");
    storage.files.set(target.uri, storage.files.get(this.uri));
  }
  delete() {
    if (!storage.files.delete(this.uri)) throw new Error(`No such file: ${this.uri}`);
  }
}

class Directory extends Entry {
  get exists() {
    return storage.folders.has(this.uri);
  }
  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error("The folder already exists");
    storage.folders.add(this.uri);
  }
  list() {
    if (!this.exists) throw new Error(`No such folder: ${this.uri}`);
    return [...storage.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
  }
}

const Paths = {
  get document() {
    return new Directory(storage.document);
  },
};

module.exports = { File, Directory, Paths, storage };
