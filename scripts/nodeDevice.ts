// What the app asks of expo-file-system, on this computer's disk, so that a benchmark can move real gigabytes.
// expo-image-manipulator is only stood in for: a picture is decoded from base64 and saved as it is.
import * as fs from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

class Entry {
  uri: string;
  constructor(...parts: (string | Entry)[]) {
    this.uri = join(...parts.map((part) => (typeof part === "string" ? part : part.uri)));
  }
  get exists() {
    return fs.existsSync(this.uri);
  }
  delete = () => fs.rmSync(this.uri, { recursive: true });
}

export class Directory extends Entry {
  create = () => fs.mkdirSync(this.uri, { recursive: true });
}

export class File extends Entry {
  get size() {
    return fs.statSync(this.uri).size;
  }
  create = () => this.write("");
  write = (content: string | Uint8Array) => fs.writeFileSync(this.uri, content);
  bytes = async () => fs.readFileSync(this.uri);
  open(mode: string) {
    const descriptor = fs.openSync(this.uri, mode);
    return {
      offset: 0,
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, { position: this.offset }));
      },
      writeBytes: (bytes: Uint8Array) => fs.writeSync(descriptor, bytes),
      close: () => fs.closeSync(descriptor),
    };
  }
}

export const FileMode = { ReadOnly: "r", WriteOnly: "w" };

const root = join(tmpdir(), `temple-visits-${process.pid}`);
process.on("exit", () => fs.rmSync(root, { recursive: true, force: true }));

export const Paths = { document: root, cache: root };

export const SaveFormat = {};

const JPEG_ENDING = Buffer.from([0xff, 0xd9]);

export const ImageManipulator = {
  manipulate(dataUri: string) {
    async function saveAsync() {
      new Directory(root).create();
      const file = new File(root, "picture");
      file.write(Buffer.from(dataUri.slice(dataUri.indexOf(",")), "base64"));
      fs.appendFileSync(file.uri, JPEG_ENDING);
      return file;
    }
    const release = () => undefined;
    return { release, renderAsync: async () => ({ width: 1, height: 1, release, saveAsync }) };
  },
};
