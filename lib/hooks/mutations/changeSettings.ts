import { explain } from "@/models/failure";
import { notify } from "@/stores/messageStore";
import { useSettings, type Settings } from "@/stores/settingsStore";

export const changeSettings = (change: Partial<Settings>) =>
  void useSettings.save(change).catch((error: unknown) => notify(`This setting will last only until the app closes. ${explain(error)}`));
