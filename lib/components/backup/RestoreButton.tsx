import { router } from "expo-router";
import { Button } from "../ui/Button";

export const RestoreButton = () => (
  <Button label="Restore or import" icon="folder-open-outline" look="tinted" onPress={() => router.navigate("/restore?pick=1")} />
);
