import Constants from "expo-constants";

/** What `app.config.ts` takes from the environment at build time. */
export interface BuildSettings {
  feedUrl?: string;
  hasMapKey?: Partial<Record<string, boolean>>;
}

export const buildSettings = (): BuildSettings => Constants.expoConfig?.extra ?? {};

export const appVersion = () => Constants.expoConfig?.version;
