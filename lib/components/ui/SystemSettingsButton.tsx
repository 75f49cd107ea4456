import { openSystemSettings } from "@/device/links";
import { Button } from "./Button";

/** Leads to where a refused permission can be allowed. A browser has no such link. */
export const SystemSettingsButton = () =>
  openSystemSettings && (
    <Button label="Open phone settings" icon="settings-outline" look="tinted" onPress={() => void openSystemSettings?.()} />
  );
