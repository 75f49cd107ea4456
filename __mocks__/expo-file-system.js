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
  async bytes() {
    if (!this.exists) throw new Error(`No such file: ${this.uri}`);
    return Buffer.from(storage.files.get(this.uri));
  }
  write(content) {
    if (!storage.folders.has(this.uri.slice(0, -this.name.length - 1))) throw new Error("The destination folder does not exist");
    if (storage.full) throw new Error("write failed: ENOSPC (No space left on device)");
    storage.files.set(this.uri, Buffer.from(content));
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
