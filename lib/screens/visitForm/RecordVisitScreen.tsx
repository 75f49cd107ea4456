import { t } from "@lingui/core/macro";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { newId } from "@/device/ids";
import { useVisitToEdit } from "@/hooks/visits/useVisits";
import { today } from "@/models/calendar";
import { visitDateSchema } from "@/models/visits/visit";
import { blankDraft, draftRepeating, type VisitDraft } from "@/models/visits/visitDraft";
import { WaitingScreen } from "../WaitingScreen";
import { VisitForm } from "./VisitForm";

function RepeatVisit({ id, blank }: { id: string; blank: VisitDraft }) {
  const visit = useVisitToEdit(id);
  if (visit === undefined) return <WaitingScreen title={t`Record Visit`} />;
  return <VisitForm title={t`Record Visit`} initial={visit ? draftRepeating(visit, blank.id, blank.date) : blank} stored={null} />;
}

export function RecordVisitScreen() {
  const { place, date, again } = useLocalSearchParams<{ place?: string; date?: string; again?: string }>();
  const [blank] = useState(() => blankDraft(newId(), place ?? null, visitDateSchema.safeParse(date).data ?? today()));
  return again ? <RepeatVisit id={again} blank={blank} /> : <VisitForm title={t`Record Visit`} initial={blank} stored={null} />;
}
