import { plural } from "@lingui/core/macro";
import { View } from "react-native";
import { useAnnounce } from "@/hooks/useAnnounce";
import { describeTarget, type Goal } from "@/models/goals/goal";
import { belongingTo, formatPerson, type Personal } from "@/models/people/person";
import { formatList } from "@/models/wording";
import { usePeopleStore } from "@/stores/peopleStore";
import { MomentCard } from "../messages/MomentCard";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";

export function GoalMetCard({ goals, onDismiss }: { goals: Personal<Goal>[]; onDismiss: () => void }) {
  const people = usePeopleStore();
  const count = goals.length;
  const heading =
    people.length > 1
      ? plural(count, { one: "A goal was met", other: "Goals were met" })
      : plural(count, { one: "You met your goal", other: "You met your goals" });
  const targets = people
    .map((person) => ({ name: people.length > 1 ? `${formatPerson(person)}: ` : "", met: belongingTo(person.id, goals) }))
    .flatMap(({ name, met }) => (met.length > 0 ? name + formatList(met.map(describeTarget)) : []))
    .join("\n");
  useAnnounce(`${heading}: ${targets}`);
  return (
    <MomentCard testID="goal-card" heading={heading} onDismiss={onDismiss}>
      <View className="items-center gap-2 pb-2">
        <View className="h-20 w-20 items-center justify-center rounded-full border-[6px] border-tint bg-emphasis">
          <Icon name="flag" tone="on-emphasis" size={36} />
        </View>
        <AppText kind="compact" className="text-center">
          {targets}
        </AppText>
      </View>
    </MomentCard>
  );
}
