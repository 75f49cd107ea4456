const { storage } = require("./expo-file-system");

// A picture in the fake file system is its size, such as "4000x3000".
function manipulate(source) {
  let [width, height] = typeof source === "string" ? storage.files.get(source).split("x").map(Number) : [source.width, source.height];
  async function saveAsync() {
    const uri = `file:///cache/manipulated-${storage.files.size}.jpg`;
    storage.files.set(uri, `${width}x${height}`);
    return { uri, width, height };
  }
  return {
    resize(size) {
      const scale = size.width ? size.width / width : size.height / height;
      [width, height] = [Math.round(width * scale), Math.round(height * scale)];
      return this;
    },
    renderAsync: async () => ({ width, height, saveAsync }),
  };
}

module.exports = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: "jpeg" } };
