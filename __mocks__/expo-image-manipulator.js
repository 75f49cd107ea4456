const { storage, store } = require("./expo-file-system");

/** The native objects that the app has not released. */
const held = (globalThis.heldImages ??= new Set());

function native(object) {
  held.add(object);
  return Object.assign(object, { release: () => held.delete(object) });
}

/** A fake picture is its size, such as "4000x3000". An encoded one also has what marks the end of its format. */
function encode({ width, height }, format) {
  const body = Buffer.from(`${width}x${height}`);
  if (format === "jpeg") return Buffer.concat([body, Buffer.from([0xff, 0xd9])]);
  return Buffer.concat([Buffer.from("RIFF"), Buffer.from([body.length, 0, 0, 0]), body]);
}

function sizeOf(source) {
  if (typeof source !== "string") return source;
  // An imported one stands for a camera's, unless it is too short to be any picture.
  if (source.startsWith("data:")) return source.length > 80 && { width: 4000, height: 3000 };
  const content = storage.files.get(source);
  const [, width, height] = /(\d+)x(\d+)/.exec(Buffer.from(content?.slice(0, 20) ?? "").toString()) ?? [];
  return width && { width: Number(width), height: Number(height) };
}

function manipulate(source) {
  let size = sizeOf(source);
  async function saveAsync({ format }) {
    const uri = `file:///cache/${require("node:crypto").randomUUID()}.${format}`;
    store(uri, encode(size, format));
    return { uri, ...size };
  }
  return native({
    resize(wanted) {
      size = wanted;
      return this;
    },
    async renderAsync() {
      if (!size) throw new Error("Could not load the image");
      return native({ width: size.width, height: size.height, saveAsync });
    },
  });
}

module.exports = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: "jpeg", WEBP: "webp" }, held };
