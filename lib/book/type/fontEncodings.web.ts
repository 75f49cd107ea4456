// A browser's TextDecoder knows every encoding that a font uses.
export {};
