import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { ShortList } from "@/components/ui/ShortList";
import { StatRow } from "@/components/ui/StatRow";
import type { Summary } from "@/db/summary";
import { useTextScale } from "@/device/textScale";
import { formatMonth } from "@/models/calendar";
import { formatCount } from "@/models/wording";
import { groupBy } from "@/utils/groupBy";

const TALLEST_BAR = 56;

type Bar = Summary["overTime"][number];

const nameBar = ({ date }: Bar) => (date.length > 4 ? formatMonth(date.slice(5)) : date);

/** A year's months, or a decade's years. */
function BarRow({ bars, most }: { bars: Bar[]; most: number }) {
  const isYears = bars[0]?.date.length === 4;
  return (
    <View className="flex-row items-end">
      {bars.map(({ date, visits }) => (
        <View key={date} className="items-center" style={{ width: isYears ? "10%" : "8.33%" }}>
          <AppText kind="chart">{visits > 0 ? visits : ""}</AppText>
          <View
            className={`w-3/4 max-w-12 rounded-t ${visits > 0 ? "bg-emphasis" : "bg-line"}`}
            style={{ height: 2 + (TALLEST_BAR * visits) / most }}
          />
          <AppText kind="chart" tone="muted">
            {isYears ? `’${date.slice(2)}` : formatMonth(date.slice(5), "initial")}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** Its numbers add up to the period's temple visits. Large text gets them as a list. */
export function VisitsChart({ overTime, templeVisits }: Summary) {
  const largeText = useTextScale() > 1.2;
  const filled = overTime.filter(({ visits }) => visits > 0);
  const most = Math.max(1, ...filled.map(({ visits }) => visits));
  const undated = templeVisits - filled.reduce((sum, { visits }) => sum + visits, 0);
  const rows = groupBy(overTime, ({ date }) => date.slice(0, 3));
  return (
    <>
      {largeText ? (
        <ShortList items={filled} render={(bar) => <StatRow key={bar.date} name={nameBar(bar)} reading={formatCount(bar.visits)} />} />
      ) : (
        <View accessible role="img" aria-label={filled.map((bar) => `${nameBar(bar)}: ${bar.visits}`).join(", ")} className="gap-2">
          {[...rows].map(([decade, bars]) => (
            <BarRow key={decade} bars={bars} most={most} />
          ))}
        </View>
      )}
      {undated > 0 && <AppText kind="caption" tone="muted">{t`And ${undated} with no month.`}</AppText>}
    </>
  );
}
