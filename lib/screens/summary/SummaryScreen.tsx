import { t } from "@lingui/core/macro";
import { PersonSwitcher } from "@/components/people/PersonSwitcher";
import { Columns } from "@/components/ui/Panes";
import { Placeholder } from "@/components/ui/Placeholder";
import { ScreenFrame, TabPage } from "@/components/ui/ScreenFrame";
import { YearPicker } from "@/components/ui/YearPicker";
import { useChosenPeriod } from "@/hooks/useChosenPeriod";
import { readPeriodsAhead, useJournalYears, useSummary } from "@/hooks/useSummary";
import { useThisYear } from "@/hooks/useToday";
import type { Period } from "@/models/calendar";
import { AchievementsCard } from "./AchievementsCard";
import { BackupReminder } from "./BackupReminder";
import { OrdinanceCountsCard, PlacesCard } from "./CountCards";
import { GoalsCard } from "./GoalsCard";
import { LookBackOffer } from "./LookBackOffer";
import { OnThisDayCard } from "./OnThisDayCard";
import { QuoteCard } from "./QuoteCard";
import { YearCard } from "./YearCard";

export function SummaryScreen() {
  const thisYear = useThisYear();
  const years = useJournalYears();
  const options: Period[] = ["overall", ...years];
  const [chosen, setChosen] = useChosenPeriod(options, thisYear);
  const summary = useSummary(chosen);
  // The heading changes with the figures, not before them.
  const period = summary?.period ?? chosen;

  return (
    <ScreenFrame
      wide
      title={t`Summary`}
      toolbar={<PersonSwitcher />}
      controls={<YearPicker options={options} value={period} onOpen={() => void readPeriodsAhead(options)} onChange={setChosen} />}
    >
      <TabPage wide>
        {summary ? (
          <Columns
            first={
              <>
                <YearCard {...summary} />
                <BackupReminder />
                <LookBackOffer />
                <GoalsCard year={period === "overall" ? thisYear : period} />
                <QuoteCard />
              </>
            }
            second={
              <>
                <OnThisDayCard />
                <AchievementsCard />
                <OrdinanceCountsCard {...summary} />
                <PlacesCard {...summary} />
              </>
            }
          />
        ) : (
          <Placeholder blocks={4} />
        )}
      </TabPage>
    </ScreenFrame>
  );
}
