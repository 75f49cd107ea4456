// What pdfkit has gained since its published types.
declare namespace PDFKit.Mixins {
  interface PDFImage {
    openImage(source: Uint8Array): { width: number; height: number; orientation?: number };
    image(source: Uint8Array, x: number, y: number, options: ImageOption): this;
  }
}
