import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import type { Summary } from "@/db/summary";
import { useLargeText } from "@/hooks/useAppearance";
import { duringPeriod } from "@/models/calendar";
import { describeTimeServed } from "@/models/visits/timeServed";
import { sumOfOrdinances } from "@/models/visits/visit";
import { countOf, formatCount } from "@/models/wording";
import { RecordButtons } from "./RecordButtons";

export function YearCard({ templeVisits, ordinances, minutesServed, period }: Summary) {
  const largeText = useLargeText();
  const caption = `temple ${templeVisits === 1 ? "visit" : "visits"} ${duringPeriod(period)}`;
  const total = sumOfOrdinances(ordinances);
  const more = [total > 0 && countOf(total, "ordinance"), describeTimeServed(minutesServed)].filter(Boolean).join("\n");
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
    </Card>
  );
}
