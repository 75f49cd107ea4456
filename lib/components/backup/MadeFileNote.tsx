import { plural, t } from "@lingui/core/macro";
import { View } from "react-native";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { WorkInProgress } from "../ui/WorkInProgress";
import type { useMakeFile } from "@/hooks/backup/useMakeFile";
import { useAnnounce } from "@/hooks/useAnnounce";
import { formatDate } from "@/models/calendar";
import { formatList, formatVisitCount } from "@/models/wording";

const MOST_DATES = 5;

const HEADINGS = {
  backup: (visits: string, isSaved: boolean) =>
    isSaved ? t`Your backup of ${visits} is saved.` : t`Your backup of ${visits} is ready to save.`,
  spreadsheet: (visits: string, isSaved: boolean) =>
    isSaved ? t`Your spreadsheet of ${visits} is saved.` : t`Your spreadsheet of ${visits} is ready to save.`,
  book: (visits: string, isSaved: boolean) => (isSaved ? t`Your book of ${visits} is saved.` : t`Your book of ${visits} is ready to save.`),
  page: (_visits: string, isSaved: boolean) => (isSaved ? t`The page is saved.` : t`The page is ready.`),
};

/** What became of the file that was just made, and on a phone, where it can go. */
export function MadeFileNote({ making: { data: made }, saving, sharing, confirming, isSaved }: ReturnType<typeof useMakeFile>) {
  const heading = made && HEADINGS[made.kind](formatVisitCount(made.visits.length), isSaved);
  useAnnounce(heading);
  if (!made) return null;
  const dates = made.withoutPhoto.map(({ date }) => formatDate(date));
  const count = dates.length;
  const named = count > MOST_DATES ? `${dates.slice(0, MOST_DATES).join("; ")}…` : formatList(dates);

  return (
    <View role="status" className="gap-2 rounded-field bg-tint p-3">
      <AppText kind="strong">{heading}</AppText>
      <AppText kind="caption">
        {made.kind === "book" || made.kind === "page"
          ? made.file.name
          : t`${{ file: made.file.name }} is not encrypted: anyone who has it can read it. Keep a copy away from this device.`}
      </AppText>
      {dates.length > 0 && (
        <AppText kind="label">
          {plural(count, {
            one: `It lacks # photo that this device no longer has: ${named}`,
            other: `It lacks # photos that this device no longer has: ${named}`,
          })}
        </AppText>
      )}
      {sharing?.isSuccess && !isSaved && made.isWholeBackup && (
        <>
          <AppText kind="strong">{t`Was the file saved where you sent it?`}</AppText>
          <Button label={t`Yes, it was saved`} disabled={confirming.isPending} onPress={() => confirming.mutate(made)} />
          <Button label={t`No, not yet`} look="raised" onPress={sharing.reset} />
        </>
      )}
      {sharing && (isSaved || !sharing.isSuccess || !made.isWholeBackup) && (
        <>
          {saving.isPending && <WorkInProgress label={t`Saving the file`} work={saving} />}
          {!saving.data && !saving.isPending && (
            <Button label={t`Save to a folder`} look={isSaved ? "raised" : "filled"} onPress={() => saving.mutate(made)} />
          )}
          <Button label={t`Share`} icon="share-outline" look="raised" onPress={() => sharing.mutate(made)} />
        </>
      )}
    </View>
  );
}
