import { useMemo, useState } from "react";
import { Page, ScreenFrame } from "@/components/ui/ScreenFrame";
import { YearPicker } from "@/components/ui/YearPicker";
import { readPeriodsAhead, useJournalYears } from "@/hooks/useSummary";
import { useThisYear } from "@/hooks/useToday";
import type { Period } from "@/models/calendar";
import { AchievementsCard } from "./AchievementsCard";
import { CountCards } from "./CountCards";
import { GoalsCard } from "./GoalsCard";
import { QuoteCard } from "./QuoteCard";

export function SummaryScreen() {
  const thisYear = useThisYear();
  const years = useJournalYears();
  const options = useMemo((): Period[] => ["overall", ...years], [years]);
  // Null follows the calendar into a new year.
  const [chosen, setChosen] = useState<Period | null>(null);
  const period = chosen !== null && options.includes(chosen) ? chosen : thisYear;

  return (
    <ScreenFrame
      title="Summary"
      controls={
        <YearPicker
          options={options}
          value={period}
          onOpen={() => void readPeriodsAhead(options)}
          onChange={(next) => setChosen(next === thisYear ? null : next)}
        />
      }
    >
      <Page>
        <QuoteCard />
        <AchievementsCard />
        <CountCards period={period} />
        <GoalsCard year={period === "overall" ? thisYear : period} />
      </Page>
    </ScreenFrame>
  );
}
