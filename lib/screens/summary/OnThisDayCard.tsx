import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { VisitLink } from "@/components/visits/VisitLink";
import { useToday } from "@/hooks/useToday";
import { useOnThisDay } from "@/hooks/visits/useVisits";
import { getYear } from "@/models/calendar";
import { pluralize } from "@/models/wording";

export function OnThisDayCard() {
  const today = useToday();
  const visit = useOnThisDay(today);
  if (!visit) return null;
  return (
    <Card
      testID="on-this-day"
      title="On this day"
      aside={<AppText tone="muted">{`${pluralize(getYear(today) - getYear(visit.date), "year")} ago`}</AppText>}
    >
      <VisitLink visit={visit} />
    </Card>
  );
}
