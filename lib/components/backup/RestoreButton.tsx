import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import { Button } from "../ui/Button";

export const RestoreButton = () => (
  <Button label={t`Restore or import`} icon="folder-open-outline" look="tinted" onPress={() => router.navigate("/restore?pick=1")} />
);
