import { Placeholder } from "@/components/ui/Placeholder";
import { Page, ScreenFrame } from "@/components/ui/ScreenFrame";
import { YearPicker } from "@/components/ui/YearPicker";
import type { Summary } from "@/db/summary";
import { useAfterPaint } from "@/hooks/useAfterPaint";
import { useChosenPeriod } from "@/hooks/useChosenPeriod";
import { readPeriodsAhead, useJournalYears, useSummary } from "@/hooks/useSummary";
import { useThisYear } from "@/hooks/useToday";
import type { Period } from "@/models/calendar";
import { AchievementsCard } from "./AchievementsCard";
import { BackupReminder } from "./BackupReminder";
import { MostVisitedCard, OrdinanceCountsCard, PlacesCard } from "./CountCards";
import { GoalsCard } from "./GoalsCard";
import { OnThisDayCard } from "./OnThisDayCard";
import { QuoteCard } from "./QuoteCard";
import { VisitsChart } from "./VisitsChart";
import { YearCard } from "./YearCard";

const Details = (summary: Summary) => (
  <>
    <OnThisDayCard />
    <BackupReminder />
    <AchievementsCard />
    <VisitsChart {...summary} />
    <OrdinanceCountsCard {...summary} />
    <MostVisitedCard {...summary} />
    <PlacesCard {...summary} />
  </>
);

export function SummaryScreen() {
  const thisYear = useThisYear();
  const years = useJournalYears();
  const options: Period[] = ["overall", ...years];
  const [period, setPeriod] = useChosenPeriod(options, thisYear);
  const summary = useSummary(period);
  // The top of the screen is drawn first.
  const details = useAfterPaint(summary, null);

  return (
    <ScreenFrame
      title="Summary"
      controls={<YearPicker options={options} value={period} onOpen={() => void readPeriodsAhead(options)} onChange={setPeriod} />}
    >
      <Page>
        {summary ? <YearCard {...summary} /> : <Placeholder blocks={2} />}
        <GoalsCard year={period === "overall" ? thisYear : period} />
        <QuoteCard />
        {details && <Details {...details} />}
      </Page>
    </ScreenFrame>
  );
}
