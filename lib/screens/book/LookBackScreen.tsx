import { t } from "@lingui/core/macro";
import { router, useLocalSearchParams } from "expo-router";
import { View } from "react-native";
import { AchievementRow } from "@/components/achievements/AchievementRow";
import { TempleTile, useWallColumns } from "@/components/places/TempleTile";
import { AppText, Heading } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Page, ScreenFrame } from "@/components/ui/ScreenFrame";
import { ShortList } from "@/components/ui/ShortList";
import { StatRow } from "@/components/ui/StatRow";
import { VisitLink } from "@/components/visits/VisitLink";
import type { Summary } from "@/db/summary";
import { useAchievements } from "@/hooks/achievements/useAchievements";
import { useFirstTempleVisits } from "@/hooks/places/useTemple";
import { bookRoute } from "@/hooks/routes";
import { useSummary } from "@/hooks/useSummary";
import { useStarredVisits } from "@/hooks/visits/useVisits";
import { buildTimeline } from "@/models/achievements/status";
import { getYear, type VisitDate } from "@/models/calendar";
import { nameOrdinances, ORDINANCE_TYPES } from "@/models/visits/ordinances";
import { describeTimeServed } from "@/models/visits/timeServed";
import { inJournalOrder } from "@/models/visits/visit";
import { formatCount } from "@/models/wording";
import { NotFoundScreen } from "../NotFoundScreen";
import { WaitingScreen } from "../WaitingScreen";

function TotalsCard({ templeVisits, visits, ordinances, minutesServed }: Summary) {
  return (
    <Card>
      <StatRow name={t`Temple visits`} reading={formatCount(templeVisits)} />
      {visits > templeVisits && <StatRow name={t`Visits to other places`} reading={formatCount(visits - templeVisits)} />}
      {ORDINANCE_TYPES.map(
        (type) => ordinances[type] > 0 && <StatRow key={type} name={nameOrdinances(type)} reading={formatCount(ordinances[type])} />
      )}
      {minutesServed > 0 && <AppText>{describeTimeServed(minutesServed)}</AppText>}
    </Card>
  );
}

function LookBack({ year }: { year: number }) {
  const isInYear = ({ date }: { date: VisitDate }) => getYear(date) === year;
  const summary = useSummary(year);
  const firsts = useFirstTempleVisits()?.filter(isInYear);
  const starred = useStarredVisits()?.filter(isInYear);
  const achievements = useAchievements();
  const columns = useWallColumns();
  const title = t`A look back at ${year}`;
  if (!summary || !firsts || !starred || !achievements) return <WaitingScreen title={title} />;
  const reached = buildTimeline(achievements).filter(({ kept, unlock }) => !kept && isInYear(unlock));

  const footer = <Button compact label={t`Make the book of ${year}`} icon="book" onPress={() => router.navigate(bookRoute({ year }))} />;
  return (
    <ScreenFrame stacked title={title} footer={footer}>
      <Page>
        <TotalsCard {...summary} />
        {firsts.length > 0 && (
          <View className="gap-2">
            <Heading className="px-4">{t`First visits`}</Heading>
            <View className="-m-1 flex-row flex-wrap">
              {firsts.map((first) => (
                <View key={first.place.id} style={{ width: `${100 / columns}%` }}>
                  <TempleTile {...first} />
                </View>
              ))}
            </View>
          </View>
        )}
        {reached.length > 0 && (
          <Card title={t`Achievements`}>
            <ShortList items={reached} render={(achievement) => <AchievementRow key={achievement.id} achievement={achievement} />} />
          </Card>
        )}
        {starred.length > 0 && (
          <Card title={t`Starred visits`}>
            <ShortList items={starred.sort(inJournalOrder)} render={(visit) => <VisitLink key={visit.id} visit={visit} />} />
          </Card>
        )}
      </Page>
    </ScreenFrame>
  );
}

export function LookBackScreen() {
  const { year } = useLocalSearchParams<{ year: string }>();
  return /^\d{4}$/.test(year) ? <LookBack year={Number(year)} /> : <NotFoundScreen />;
}
