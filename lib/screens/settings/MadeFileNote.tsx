import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { WorkInProgress } from "@/components/ui/WorkInProgress";
import type { useMakeFile } from "@/hooks/backup/useMakeFile";
import { useAnnounce } from "@/hooks/useAnnounce";
import { formatDate } from "@/models/calendar";
import { pluralize, formatList } from "@/models/wording";

const MOST_DATES = 5;

/** What became of the file that was just made, and on a phone, where it can go. */
export function MadeFileNote({ making: { data: made }, saving, sharing, confirming, isSaved }: ReturnType<typeof useMakeFile>) {
  const heading = made && `Your ${made.kind} of ${pluralize(made.visits.length, "visit")} is ${isSaved ? "saved" : "ready to save"}.`;
  useAnnounce(heading);
  if (!made) return null;
  const dates = made.withoutPhoto.map(({ date }) => formatDate(date));
  const named = dates.length > MOST_DATES ? [...dates.slice(0, MOST_DATES), "others"] : dates;

  return (
    <View role="status" className="gap-2 rounded-field bg-tint p-3">
      <AppText kind="strong">{heading}</AppText>
      <AppText kind="caption">{`${made.file.name} is not encrypted: anyone who has it can read it. Keep a copy away from this device.`}</AppText>
      {dates.length > 0 && (
        <AppText kind="label">{`It lacks ${pluralize(dates.length, "photo")} that this device no longer has, from ${formatList(named)}.`}</AppText>
      )}
      {sharing?.isSuccess && !isSaved && made.isWholeBackup && (
        <>
          <AppText kind="strong">Was the file saved where you sent it?</AppText>
          <Button label="Yes, it was saved" disabled={confirming.isPending} onPress={() => confirming.mutate(made)} />
          <Button label="No, not yet" look="raised" onPress={sharing.reset} />
        </>
      )}
      {sharing && (isSaved || !sharing.isSuccess || !made.isWholeBackup) && (
        <>
          {saving.isPending && <WorkInProgress label="Saving the file" work={saving} />}
          {!saving.data && !saving.isPending && (
            <Button label="Save to a folder" look={isSaved ? "raised" : "filled"} onPress={() => saving.mutate(made)} />
          )}
          <Button label="Share" icon="share-outline" look="raised" onPress={() => sharing.mutate(made)} />
        </>
      )}
    </View>
  );
}
