import * as Linking from "expo-linking";

// `canOpenURL` sees only declared schemes, so callers open and catch.
export const openLink = (url: string): Promise<unknown> => Linking.openURL(url);

export const openSystemSettings: (() => Promise<void>) | null = () => Linking.openSettings();
