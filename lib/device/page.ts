// A phone app has no page around it; see the web twin.

export const guardPage = (_onBack: () => void): (() => void) | undefined => undefined;

export const askToKeepStorage = async () => true;

export const reloadPage: (() => void) | null = null;

export const setPageLanguage = (_locale: string): void => undefined;
