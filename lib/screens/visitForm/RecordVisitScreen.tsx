import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { newId } from "@/device/ids";
import { today } from "@/models/calendar";
import { visitDateSchema } from "@/models/visits/visit";
import { blankDraft } from "@/models/visits/visitDraft";
import { VisitForm } from "./VisitForm";

export function RecordVisitScreen() {
  const { place, date, draft } = useLocalSearchParams<{ place?: string; date?: string; draft?: string }>();
  const [initial] = useState(() => blankDraft(newId(), place ?? null, visitDateSchema.safeParse(date).data ?? today()));
  return <VisitForm key={draft} title="Record Visit" initial={initial} stored={null} />;
}
