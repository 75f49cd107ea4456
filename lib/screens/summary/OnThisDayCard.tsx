import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { VisitLink } from "@/components/visits/VisitLink";
import { useToday } from "@/hooks/useToday";
import { useOnThisDay } from "@/hooks/visits/useVisits";
import { getYear } from "@/models/calendar";

export function OnThisDayCard() {
  const today = useToday();
  const memories = useOnThisDay(today);
  if (!memories) return null;
  const { visit, total } = memories;
  const years = getYear(today) - getYear(visit.date);
  return (
    <Card
      testID="on-this-day"
      title={t`On this day`}
      aside={<AppText tone="muted">{plural(years, { one: "# year ago", other: "# years ago" })}</AppText>}
    >
      <VisitLink visit={visit} />
      {total > 1 && (
        <Button
          label={t`Read this day’s ${total} visits`}
          icon="book-outline"
          look="tinted"
          onPress={() => router.navigate({ pathname: "/read", params: { day: today } })}
        />
      )}
    </Card>
  );
}
