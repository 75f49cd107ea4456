// Import this before fontkit or pdfkit. They read a font's names in two encodings that Expo's TextDecoder refuses.
const DECODERS: Record<string, (bytes: Uint8Array) => string> = {
  ascii: (bytes) => Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""),
  "utf-16be": (bytes) =>
    Array.from({ length: bytes.length >> 1 }, (_, at) => String.fromCharCode((bytes[2 * at]! << 8) | bytes[2 * at + 1]!)).join(""),
};

globalThis.TextDecoder = class extends TextDecoder {
  constructor(encoding = "utf-8", options?: TextDecoderOptions) {
    const decode = DECODERS[encoding];
    super(decode ? "utf-8" : encoding, options);
    if (decode) Object.assign(this, { decode });
  }
};
