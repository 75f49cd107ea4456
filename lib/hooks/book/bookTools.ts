// Everything that makes a PDF. It is loaded as one piece, when first used: see `loadBookTools`.
export { findUnprintable } from "@/book/findUnprintable";
export { makeBook } from "@/book/makeBook";
