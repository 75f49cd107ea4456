import { View } from "react-native";
import { RestoreButton } from "@/components/backup/RestoreButton";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import type { Summary } from "@/db/summary";
import { useLargeText } from "@/hooks/useAppearance";
import { useVisitsPerYear } from "@/hooks/visits/useVisits";
import { duringPeriod } from "@/models/calendar";
import { describeTimeServed } from "@/models/visits/timeServed";
import { sumOfOrdinances } from "@/models/visits/visit";
import { sumVisits } from "@/models/visits/visitList";
import { pluralize, formatCount } from "@/models/wording";
import { RecordButtons } from "./RecordButtons";

export function YearCard({ templeVisits, ordinances, minutesServed, period }: Summary) {
  const largeText = useLargeText();
  const caption = `temple ${templeVisits === 1 ? "visit" : "visits"} ${duringPeriod(period)}`;
  const total = sumOfOrdinances(ordinances);
  const years = useVisitsPerYear();
  const first = years?.at(-1);
  // So that a new year does not greet a lifetime's journal with a bare zero.
  const lifetime = templeVisits === 0 && years && first && `${pluralize(sumVisits(years), "visit")} in all, since ${first.year}`;
  const more = [total > 0 && pluralize(total, "ordinance"), describeTimeServed(minutesServed), lifetime].filter(Boolean).join("\n");
  return (
    <Card>
      <View accessible testID="year-figure" className={largeText ? "" : "flex-row items-center gap-4 px-1"}>
        <AppText kind="figure" tone="emphasis">
          {formatCount(templeVisits)}
        </AppText>
        <View className={largeText ? "" : "flex-1"}>
          <AppText kind="strong">{caption}</AppText>
          {more !== "" && (
            <AppText kind="caption" tone="muted">
              {more}
            </AppText>
          )}
        </View>
      </View>
      <RecordButtons />
      {years?.length === 0 && <RestoreButton />}
    </Card>
  );
}
