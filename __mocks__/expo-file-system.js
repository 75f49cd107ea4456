// The part of expo-file-system that the app uses, in memory. Like the real one, it throws on a missing file or folder.
const storage = (globalThis.fileStorage ??= { files: new Map(), folders: new Set(), document: "file:///documents", full: false });

const CACHE = "file:///cache";

/** Under the address `storage.nearlyFull`, as on a nearly full Android, half of a file is written and nothing is thrown. */
const store = (uri, bytes) =>
  storage.files.set(uri, storage.nearlyFull && uri.startsWith(storage.nearlyFull) ? bytes.subarray(0, bytes.length / 2) : bytes);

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
  get content() {
    if (!this.exists) throw new Error(`No such file: ${this.uri}`);
    return Buffer.from(storage.files.get(this.uri));
  }
  get size() {
    return this.content.length;
  }
  async bytes() {
    return new Uint8Array(this.content);
  }
  async text() {
    return this.content.toString();
  }
  get type() {
    return { zip: "application/zip", csv: "text/comma-separated-values", pdf: "application/pdf" }[this.name.split(".").at(-1)] ?? null;
  }
  write(content, { append } = {}) {
    if (!new Directory(this.uri.slice(0, -this.name.length - 1)).exists) throw new Error("The destination folder does not exist");
    if (storage.full && content.length > 0) throw new Error("write failed: ENOSPC (No space left on device)");
    store(this.uri, append ? Buffer.concat([this.content, content]) : Buffer.from(content));
  }
  create({ overwrite } = {}) {
    if (this.exists && !overwrite) throw new Error("The file already exists");
    this.write("");
  }
  open() {
    const handle = {
      offset: 0,
      readBytes: (length) => new Uint8Array(this.content.subarray(handle.offset, (handle.offset += length))),
      writeBytes: (bytes) => this.write(Buffer.concat([this.content, bytes])),
      close: () => undefined,
    };
    return handle;
  }
  async copy(destination, { overwrite } = {}) {
    const target = destination instanceof Directory ? new File(destination, this.name) : destination;
    if (target.exists && !overwrite) throw new Error("The destination already exists");
    // Android copies nothing to or from a provider that streams its files.
    target.write([this, target].some(({ uri }) => uri.startsWith("content://piped")) ? "" : this.content);
  }
  async move(destination, options) {
    await this.copy(destination, options);
    this.delete();
  }
  delete() {
    if (!storage.files.delete(this.uri)) throw new Error(`No such file: ${this.uri}`);
  }
}

class Directory extends Entry {
  static async pickDirectoryAsync() {
    if (!storage.pickedFolder) throw new Error("The file picker was cancelled by the user");
    storage.folders.add(storage.pickedFolder);
    return new Directory(storage.pickedFolder);
  }
  get exists() {
    return [storage.document, CACHE].includes(this.uri) || storage.folders.has(this.uri);
  }
  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error("The folder already exists");
    storage.folders.add(this.uri);
  }
  /** As Android's providers do, it adds the type's extension if the name has another, and numbers a name that is taken. */
  createFile(name, mimeType) {
    const typed = new File(this, name).type === mimeType ? name : `${name}.txt`;
    const file = new File(this, new File(this, typed).exists ? typed.replace(/\.\w+$/, " (1)$&") : typed);
    file.write("");
    return file;
  }
  list() {
    if (this.uri.startsWith("content://")) throw new Error("Listing a picked folder queries each file in it, and freezes the screen");
    if (!this.exists) throw new Error(`No such folder: ${this.uri}`);
    const isChild = (uri) => uri.slice(0, uri.lastIndexOf("/")) === this.uri;
    const folders = [...storage.folders].filter(isChild).map((uri) => new Directory(uri));
    return [...folders, ...[...storage.files.keys()].filter(isChild).map((uri) => new File(uri))];
  }
  delete() {
    for (const file of this.list()) file.delete();
    storage.folders.delete(this.uri);
  }
}

const Paths = {
  cache: new Directory(CACHE),
  get document() {
    return new Directory(storage.document);
  },
};

module.exports = { File, FileMode: { ReadOnly: "r", WriteOnly: "w" }, Directory, Paths, storage, store };
