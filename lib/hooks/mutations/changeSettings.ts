import { t } from "@lingui/core/macro";
import { explain } from "@/models/errors";
import { showToast } from "@/stores/toastStore";
import { useSettingsStore, type Settings } from "@/stores/settingsStore";

export const changeSettings = (change: Partial<Settings>) =>
  void useSettingsStore
    .save(change)
    .catch((error: unknown) => showToast(t`This setting will last only until the app closes. ${{ cause: explain(error) }}`));
