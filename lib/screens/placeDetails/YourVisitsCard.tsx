import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { AchievementLine } from "@/components/achievements/AchievementRow";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { LinkRow } from "@/components/ui/LinkRow";
import { Sheet } from "@/components/ui/Sheet";
import { Tappable } from "@/components/ui/Tappable";
import { VisitDateLine } from "@/components/visits/VisitDateLine";
import { useAchievements } from "@/hooks/achievements/useAchievements";
import { useVisitsPerPlace } from "@/hooks/places/usePlaces";
import { achievementRoute, readRoute } from "@/hooks/routes";
import { useAfterSheet } from "@/hooks/useAfterSheet";
import { usePlaceMemories } from "@/hooks/visits/useOrdinanceTotalsAt";
import { unlockedAtPlace } from "@/models/achievements/status";
import { formatDate, formatWhen, type VisitDate } from "@/models/calendar";
import { collapseSpaces } from "@/models/merge/joinTexts";
import { formatPerson } from "@/models/people/person";
import { describeOrdinances } from "@/models/visits/ordinances";
import { useCurrentPerson, useIsFamily } from "@/stores/peopleStore";
import { showOnlyVisits } from "@/stores/visitListStore";

function showVisitsAt(placeId: string) {
  showOnlyVisits({ placeId });
  router.dismissTo("/visits");
}

function describeTally({ visits, lastDate }: { visits: number; lastDate: VisitDate }) {
  const when = formatWhen(lastDate);
  return plural(visits, { one: `# visit, most recently ${when}`, other: `# visits, most recently ${when}` });
}

function ReachedHere({ placeId }: { placeId: string }) {
  const achievements = unlockedAtPlace(useAchievements() ?? [], placeId);
  const [open, setOpen] = useState(false);
  const { closeThen, onGone } = useAfterSheet(() => setOpen(false));
  const count = achievements.length;
  if (count === 0) return null;
  return (
    <>
      <LinkRow
        label={plural(count, { one: "# achievement reached here", other: "# achievements reached here" })}
        icon="ribbon-outline"
        onPress={() => setOpen(true)}
      />
      <Sheet title={t`Reached here`} open={open} onClose={() => setOpen(false)} onGone={onGone}>
        {achievements.map((achievement) => (
          <Tappable key={achievement.id} onPress={() => closeThen(() => router.push(achievementRoute(achievement.id)))}>
            <AchievementLine achievement={achievement} caption={formatDate(achievement.unlock.date)} />
          </Tappable>
        ))}
      </Sheet>
    </>
  );
}

export function YourVisitsCard({ placeId }: { placeId: string }) {
  const tally = useVisitsPerPlace()?.get(placeId);
  const memories = usePlaceMemories(placeId);
  const person = useCurrentPerson();
  const isFamily = useIsFamily();
  const ordinances = memories && describeOrdinances(memories.ordinances);
  return (
    <Card title={t`Your visits`} aside={isFamily && <AppText tone="muted">{formatPerson(person)}</AppText>}>
      <View>
        <AppText>{tally ? describeTally(tally) : t`You have not recorded a visit here.`}</AppText>
        {!!ordinances && <AppText tone="muted">{ordinances}</AppText>}
      </View>
      {memories?.withNotes.map(({ id, date, starred, notes }) => (
        <Tappable key={id} onPress={() => router.push(readRoute(id))} className="border-t border-line pt-3">
          <VisitDateLine text={formatDate(date)} starred={starred} />
          <AppText numberOfLines={3}>{collapseSpaces(notes)}</AppText>
        </Tappable>
      ))}
      <ReachedHere placeId={placeId} />
      {tally && <Button label={t`See your visits here`} icon="book-outline" look="tinted" onPress={() => showVisitsAt(placeId)} />}
    </Card>
  );
}
