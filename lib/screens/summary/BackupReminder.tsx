import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { dismissBackupReminder, useBackupStatus } from "@/hooks/backup/useBackupStatus";

export function BackupReminder() {
  const status = useBackupStatus();
  if (!status?.due) return null;
  const count = status.changed;
  return (
    <Card testID="backup-reminder">
      <AppText>
        {status.isCountSure
          ? plural(count, {
              one: "# visit is only on this device. A backup takes a moment.",
              other: "# visits are only on this device. A backup takes a moment.",
            })
          : t`Some visits may be only on this device. A backup takes a moment.`}
      </AppText>
      <View className="flex-row flex-wrap gap-2">
        <Button label={t`Back up now`} look="tinted" className="grow" onPress={() => router.navigate("/settings?backup=1")} />
        <Button label={t`Not now`} look="bare" className="grow" onPress={() => dismissBackupReminder(status.changed)} />
      </View>
    </Card>
  );
}
