import { t } from "@lingui/core/macro";
import { useState } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { StatRow } from "@/components/ui/StatRow";
import type { Summary } from "@/db/summary";
import { useLargeText } from "@/hooks/useAppearance";
import { formatMonth } from "@/models/calendar";
import { formatCount } from "@/models/wording";

const TALLEST_BAR = 96;

export function VisitsChart({ overTime, period, visits: total }: Summary) {
  const [asList, setAsList] = useState(false);
  const largeText = useLargeText();
  const bars = overTime.map(({ date, visits }) => {
    const month = date.slice(5);
    return { month, name: month ? formatMonth(month) : date, visits };
  });
  const filled = bars.filter(({ visits }) => visits > 0);
  const most = Math.max(...bars.map(({ visits }) => visits));
  const undated = total - filled.reduce((sum, { visits }) => sum + visits, 0);
  if (filled.length === 0) return null;
  // Otherwise only the two ends are named.
  const labelsEach = period !== "overall" && !largeText && most < 100;

  return (
    <Card
      title={period === "overall" ? t`Visits by year` : t`Visits by month`}
      aside={
        <Button label={asList ? t`As a chart` : t`As a list`} look="bare" className="-mx-3 -my-3" onPress={() => setAsList(!asList)} />
      }
    >
      {asList ? (
        filled.map(({ name, visits }) => <StatRow key={name} name={name} reading={formatCount(visits)} />)
      ) : (
        <View accessible role="img" aria-label={filled.map(({ name, visits }) => `${name}: ${visits}`).join(", ")}>
          <View className="flex-row items-end">
            {bars.map(({ month, visits }, index) => (
              <View key={index} className="flex-1 items-center">
                {labelsEach && <AppText kind="label">{visits > 0 ? visits : ""}</AppText>}
                <View
                  className={`w-3/4 max-w-12 rounded-t ${visits > 0 ? "bg-emphasis" : "bg-line"}`}
                  style={{ height: 2 + (TALLEST_BAR * visits) / most }}
                />
                {labelsEach && (
                  <AppText kind="caption" tone="muted">
                    {formatMonth(month, "initial")}
                  </AppText>
                )}
              </View>
            ))}
          </View>
          {!labelsEach && (
            <View className="flex-row justify-between">
              {[bars[0], bars.at(-1)].map((bar, end) => (
                <AppText key={end} kind="caption" tone="muted">
                  {bar?.month ? formatMonth(bar.month, "abbreviation") : bar?.name}
                </AppText>
              ))}
            </View>
          )}
        </View>
      )}
      {undated > 0 && <AppText kind="caption" tone="muted">{`And ${formatCount(undated)} with no month.`}</AppText>}
    </Card>
  );
}
