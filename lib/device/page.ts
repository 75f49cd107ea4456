// A phone app has no page around it; see the web twin.

export const askBeforeUnload = (): (() => void) | undefined => undefined;

export const reloadPage: (() => void) | null = null;
