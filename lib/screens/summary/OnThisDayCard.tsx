import { router } from "expo-router";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { VisitLink } from "@/components/visits/VisitLink";
import { useToday } from "@/hooks/useToday";
import { useOnThisDay } from "@/hooks/visits/useVisits";
import { getYear } from "@/models/calendar";
import { pluralize } from "@/models/wording";

export function OnThisDayCard() {
  const today = useToday();
  const memories = useOnThisDay(today);
  if (!memories) return null;
  const { visit, total } = memories;
  return (
    <Card
      testID="on-this-day"
      title="On this day"
      aside={<AppText tone="muted">{`${pluralize(getYear(today) - getYear(visit.date), "year")} ago`}</AppText>}
    >
      <VisitLink visit={visit} />
      {total > 1 && (
        <Button
          label={`Read this day’s ${pluralize(total, "visit")}`}
          icon="book-outline"
          look="tinted"
          onPress={() => router.navigate({ pathname: "/read", params: { day: today } })}
        />
      )}
    </Card>
  );
}
