import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { InlineError } from "@/components/ui/InlineError";
import { useToday } from "@/hooks/useToday";
import { useLastEntered } from "@/hooks/visits/useVisits";
import { dayOf, formatDate, type Day } from "@/models/calendar";
import { DayInput } from "./DayInput";

interface Props {
  value: Day;
  problem: string | undefined;
  isNew: boolean;
  onChange: (day: Day) => void;
}

export function DateCard({ value, problem, isNew, onChange }: Props) {
  const today = useToday();
  const last = useLastEntered();
  // Someone copying in an old diary carries on from the previous entry, not from today each time.
  const carryOn = isNew && value === today && last && last.date < today && dayOf(new Date(last.createdAt)) === today;
  return (
    <Card title="Date">
      <DayInput value={value} onChange={onChange} />
      <InlineError text={problem} />
      {carryOn && <Button label={`Continue from ${formatDate(last.date)}`} look="tinted" onPress={() => onChange(last.date)} />}
    </Card>
  );
}
