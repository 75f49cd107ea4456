// A phone app has no page around it; see the web twin.

export const guardPage = (_onBack: () => void): (() => void) | undefined => undefined;

export const reloadPage: (() => void) | null = null;
