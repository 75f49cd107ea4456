import { t } from "@lingui/core/macro";
import { openSystemSettings } from "@/device/links";
import { Button } from "./Button";

/** Leads to where a refused permission can be allowed. A browser has no such link. */
export const SystemSettingsButton = () =>
  openSystemSettings && (
    <Button label={t`Open phone settings`} icon="settings-outline" look="tinted" onPress={() => void openSystemSettings?.()} />
  );
