import { t } from "@lingui/core/macro";
import { useLocalSearchParams } from "expo-router";
import { useVisitToEdit } from "@/hooks/visits/useVisits";
import { toDraft } from "@/models/visits/visitDraft";
import { NotFoundScreen } from "../NotFoundScreen";
import { WaitingScreen } from "../WaitingScreen";
import { VisitForm } from "./VisitForm";

export function EditVisitScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const visit = useVisitToEdit(id);
  if (visit === undefined) return <WaitingScreen title={t`Edit Visit`} />;
  if (visit === null) return <NotFoundScreen title={t`Visit not found`} />;
  return <VisitForm key={id} title={t`Edit Visit`} initial={toDraft(visit)} stored={visit} />;
}
