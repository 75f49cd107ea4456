import { explain } from "@/models/errors";
import { notify } from "@/stores/toastStore";
import { useSettings, type Settings } from "@/stores/settingsStore";

export const changeSettings = (change: Partial<Settings>) =>
  void useSettings.save(change).catch((error: unknown) => notify(`This setting will last only until the app closes. ${explain(error)}`));
