import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import { View } from "react-native";
import { achievementRoute } from "@/hooks/routes";
import { useAnnounce } from "@/hooks/useAnnounce";
import { useIsCramped } from "@/hooks/useRoom";
import { useToday } from "@/hooks/useToday";
import { toAnnounce, type UnlockedAchievement } from "@/models/achievements/status";
import { formatAnnouncement, formatTitle } from "@/models/achievements/wording";
import { formatDate } from "@/models/calendar";
import { belongingTo, formatPerson, type Personal, type PersonId } from "@/models/people/person";
import { switchPerson, usePeopleStore } from "@/stores/peopleStore";
import { MomentCard } from "../messages/MomentCard";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { AchievementLine } from "./AchievementRow";

function Announcement({ achievement }: { achievement: UnlockedAchievement }) {
  const today = useToday();
  if (!useIsCramped()) return <AchievementLine achievement={achievement} caption={formatAnnouncement(achievement, today)} />;
  // An emblem and a sentence would push the place out of sight.
  return (
    <View>
      <AppText kind="control">{formatTitle(achievement)}</AppText>
      <AppText kind="caption">{achievement.unlock.placeName}</AppText>
      <AppText kind="caption" tone="muted">
        {formatDate(achievement.unlock.date)}
      </AppText>
    </View>
  );
}

export function UnlockCard({ achievements, onDismiss }: { achievements: Personal<UnlockedAchievement>[]; onDismiss: () => void }) {
  const today = useToday();
  const people = usePeopleStore();
  const count = achievements.length;
  const only = count === 1 ? achievements[0] : undefined;
  const heading = plural(count, { one: "Achievement reached", other: "# achievements" });
  const groups = people
    .map((person) => ({
      id: person.id,
      name: people.length > 1 && formatPerson(person),
      listed: toAnnounce(belongingTo(person.id, achievements)),
    }))
    .filter(({ listed }) => listed.length > 0);
  const spoken = groups.flatMap(({ name, listed }) => [
    name && `${name}:`,
    ...listed.map((one) => `${formatTitle(one)}. ${formatAnnouncement(one, today)}`),
  ]);
  useAnnounce([`${heading}.`, ...spoken].filter(Boolean).join(" "));

  function open(personId: PersonId) {
    onDismiss();
    switchPerson(personId);
    router.navigate(only ? achievementRoute(only.id) : "/achievements");
  }

  const [first, second] = groups;
  const footer = first && !second && (
    <Button compact label={only ? t`View` : t`View all ${count}`} className="mx-3" onPress={() => open(first.id)} />
  );
  return (
    <MomentCard gold testID="unlock-card" heading={heading} footer={footer} onDismiss={onDismiss}>
      {groups.map(({ id, name, listed }) => (
        <View key={id} className="gap-2">
          {name && (
            <AppText kind="control" tone="emphasis">
              {name}
            </AppText>
          )}
          {listed.map((achievement) => (
            <Announcement key={achievement.id} achievement={achievement} />
          ))}
        </View>
      ))}
    </MomentCard>
  );
}
