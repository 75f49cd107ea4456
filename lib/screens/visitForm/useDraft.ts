import { useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { discardPhotos } from "@/journal/photos";
import { draftsDiffer, type VisitDraft } from "@/models/visits/visitDraft";
import { findDraft, forgetDraft, keepDraft } from "@/stores/draftStore";

/**
 * The form's fields. Once changed they are kept as they are typed, so that they outlive the app.
 * With `atRisk` they are kept even if unchanged.
 */
export function useDraft(initial: VisitDraft, atRisk: boolean) {
  const resumedId = useLocalSearchParams<{ draft?: string }>().draft;
  const [baseline, setBaseline] = useState(initial);
  const [draft, setDraft] = useState(() => findDraft(resumedId ?? initial.id) ?? initial);
  const changed = draftsDiffer(draft, baseline);

  const wanted = changed || atRisk;
  const forget = useEffectEvent(() => !wanted && void forgetDraft(draft.id));
  useEffect(() => {
    if (!wanted) return;
    void keepDraft(draft);
    return () => void forget();
  }, [draft, wanted]);

  const { photo } = draft;
  function change(patch: Partial<VisitDraft> | ((current: VisitDraft) => Partial<VisitDraft>)) {
    if ("photo" in patch) void discardPhotos([photo]);
    setDraft((current) => ({ ...current, ...(typeof patch === "function" ? patch(current) : patch) }));
  }

  /** Once the draft is saved or given up. The form carries on, unchanged, with `next`. */
  function close(next?: VisitDraft) {
    void forgetDraft(draft.id);
    if (photo !== baseline.photo) void discardPhotos([photo]);
    setBaseline(next ?? draft);
    setDraft(next ?? draft);
  }

  return { draft, changed, change, close };
}
