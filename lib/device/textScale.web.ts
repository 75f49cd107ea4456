// Text is sized in rem, so the browser's font size plays the part of a phone's text size.
let scale: number | undefined;

export const useTextScale = () => (scale ??= parseFloat(getComputedStyle(document.documentElement).fontSize) / 16);
