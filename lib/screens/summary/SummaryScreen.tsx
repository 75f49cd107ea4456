import { Page, ScreenFrame } from "@/components/ui/ScreenFrame";
import { YearPicker } from "@/components/ui/YearPicker";
import { useChosenPeriod } from "@/hooks/useChosenPeriod";
import { readPeriodsAhead, useJournalYears } from "@/hooks/useSummary";
import { useThisYear } from "@/hooks/useToday";
import type { Period } from "@/models/calendar";
import { AchievementsCard } from "./AchievementsCard";
import { BackupReminder } from "./BackupReminder";
import { CountCards } from "./CountCards";
import { GoalsCard } from "./GoalsCard";
import { OnThisDayCard } from "./OnThisDayCard";
import { QuoteCard } from "./QuoteCard";
import { RecordButtons } from "./RecordButtons";

export function SummaryScreen() {
  const thisYear = useThisYear();
  const years = useJournalYears();
  const options: Period[] = ["overall", ...years];
  const [period, setPeriod] = useChosenPeriod(options, thisYear);

  return (
    <ScreenFrame
      title="Summary"
      controls={<YearPicker options={options} value={period} onOpen={() => void readPeriodsAhead(options)} onChange={setPeriod} />}
    >
      <Page>
        <RecordButtons />
        <QuoteCard />
        <OnThisDayCard />
        <BackupReminder />
        <AchievementsCard />
        <CountCards period={period} />
        <GoalsCard year={period === "overall" ? thisYear : period} />
      </Page>
    </ScreenFrame>
  );
}
