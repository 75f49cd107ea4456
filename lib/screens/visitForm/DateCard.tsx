import { msg, t } from "@lingui/core/macro";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { PillToggle } from "@/components/ui/Choices";
import { InlineError } from "@/components/ui/InlineError";
import { useToday } from "@/hooks/useToday";
import { DATE_PRECISIONS, formatDate, getNextDay, getPrecision, isDay, withPrecision, type DatePrecision } from "@/models/calendar";
import { dateToContinueFrom, extrasUsedBy } from "@/models/visits/habits";
import { hintOnDate } from "@/models/visits/reviewDraft";
import type { StoredVisit } from "@/models/visits/visit";
import { DayInput } from "./DayInput";
import { RoughDateInput } from "./RoughDateInput";
import type { FormProps } from "./useVisitForm";

const PRECISION_NAMES = { day: msg`Day`, month: msg`Month`, year: msg`Year` };

export function DateCard({
  form: { draft, stored, place, review, change },
  recent,
  justSaved,
}: FormProps & { justSaved?: string; recent: StoredVisit[] }) {
  const today = useToday();
  const [precision, setPrecision] = useState(getPrecision(draft.date));
  const [open, setOpen] = useState(precision !== "day" || extrasUsedBy(recent).roughDate);
  const isRepeat = useLocalSearchParams().again !== undefined;
  const previous = !stored && !isRepeat && draft.date === today && dateToContinueFrom(recent, today);
  const hasNextDay = justSaved !== undefined && !review.problems.date && isDay(draft.date) && draft.date < today;
  const hint = !review.problems.date && place && hintOnDate(place, draft.date);

  // So that trying Year, then Day again, gives the day back.
  const [fullest, setFullest] = useState(draft.date);
  if (!fullest.startsWith(draft.date)) setFullest(draft.date);

  function setDate(date: string, next: DatePrecision = precision) {
    setPrecision(next);
    change({ date });
  }

  return (
    <Card
      title={t`Date`}
      aside={!open && <Button label={t`Not sure of the day?`} look="bare" className="-mx-3 -my-3" onPress={() => setOpen(true)} />}
    >
      {open && (
        <PillToggle
          label={t`How much of the date you know`}
          options={DATE_PRECISIONS}
          nameOf={(one) => t(PRECISION_NAMES[one])}
          value={precision}
          onChange={(next) => setDate(withPrecision(fullest, next, today), next)}
        />
      )}
      {precision === "day" ? <DayInput value={draft.date} onChange={setDate} /> : <RoughDateInput value={draft.date} onChange={setDate} />}
      <InlineError text={review.problems.date} />
      {hint && <AppText tone="muted">{hint}</AppText>}
      {hasNextDay && (
        <Button repeatable label={t`Next day`} icon="arrow-forward" look="tinted" onPress={() => setDate(getNextDay(draft.date))} />
      )}
      {previous && (
        <Button
          label={t`Continue from ${{ date: formatDate(previous) }}`}
          look="tinted"
          onPress={() => setDate(previous, getPrecision(previous))}
        />
      )}
    </Card>
  );
}
