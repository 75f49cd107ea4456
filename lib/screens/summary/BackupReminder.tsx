import { router } from "expo-router";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { dismissBackupReminder, useBackupStatus } from "@/hooks/backup/useBackupStatus";
import { pluralize } from "@/models/wording";

export function BackupReminder() {
  const status = useBackupStatus();
  if (!status?.due) return null;
  return (
    <Card testID="backup-reminder">
      <AppText>
        {status.isCountSure
          ? `${pluralize(status.changed, "visit")} ${status.changed === 1 ? "is" : "are"} only on this device. A backup takes a moment.`
          : "Some visits may be only on this device. A backup takes a moment."}
      </AppText>
      <View className="flex-row flex-wrap gap-2">
        <Button label="Back up now" look="tinted" className="grow" onPress={() => router.navigate("/settings?backup=1")} />
        <Button label="Not now" look="bare" className="grow" onPress={() => dismissBackupReminder(status.changed)} />
      </View>
    </Card>
  );
}
