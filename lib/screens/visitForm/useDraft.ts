import { useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent, useLayoutEffect, useState } from "react";
import { newId } from "@/device/ids";
import { continueDraft } from "@/hooks/visits/offerDrafts";
import { discardPhotos } from "@/journal/photos";
import { applyEdit, findChangedFields, type StoredDraft } from "@/models/visits/storedDraft";
import { draftsDiffer, visitDraftSchema, type VisitDraft } from "@/models/visits/visitDraft";
import { forgetDraft, getUnfinishedDrafts, keepDraft, trackOpenDraft, useUnfinishedDrafts } from "@/stores/draftStore";
import { usePersonId } from "@/stores/peopleStore";

interface Fields {
  key: string;
  draft: VisitDraft;
  /** The unfinished draft that the user asked to continue. */
  resumed?: StoredDraft;
}

/**
 * The form's fields. Once changed they are kept as they are typed, so that they outlive the app. With `atRisk` they are kept even if
 * unchanged. An earlier draft is taken only when the user asks for it.
 */
export function useDraft(initial: VisitDraft, editing: boolean, atRisk: boolean) {
  const belongsHere = ({ id, original }: StoredDraft) => (editing ? id === initial.id : original === null);
  const wouldOverwrite = (earlier: StoredDraft, current: VisitDraft) => editing && applyEdit(earlier, current).overwrites;
  const take = (earlier: StoredDraft, current: VisitDraft): Fields => ({
    key: earlier.key,
    draft: editing ? applyEdit(earlier, current).draft : visitDraftSchema.parse(earlier),
    resumed: earlier,
  });

  const personId = usePersonId();
  const askedKey = useLocalSearchParams<{ draft?: string }>().draft;
  const [baseline, setBaseline] = useState(initial);
  const [{ key, draft, resumed }, setFields] = useState((): Fields => {
    const asked = getUnfinishedDrafts(personId).find((earlier) => earlier.key === askedKey && belongsHere(earlier));
    return asked && !wouldOverwrite(asked, initial) ? take(asked, initial) : { key: newId(), draft: initial };
  });
  const changed = draftsDiffer(draft, baseline);
  const offered = useUnfinishedDrafts(personId).filter(belongsHere);
  useLayoutEffect(() => trackOpenDraft(key), [key]);

  const wanted = changed || atRisk;
  const forget = useEffectEvent(() => !wanted && void forgetDraft(key));
  useEffect(() => {
    if (!wanted) return;
    void keepDraft({ ...draft, key, personId, original: editing ? baseline : null });
    return () => void forget();
  }, [draft, key, personId, editing, baseline, wanted]);

  const { photo } = draft;
  function change(patch: Partial<VisitDraft> | ((current: VisitDraft) => Partial<VisitDraft>)) {
    if ("photo" in patch) void discardPhotos([photo]);
    setFields((fields) => ({ ...fields, draft: { ...fields.draft, ...(typeof patch === "function" ? patch(fields.draft) : patch) } }));
  }

  /** Once the draft is saved or given up. The form carries on, unchanged, with `next`. */
  function close(next?: VisitDraft) {
    void forgetDraft(key);
    if (photo !== baseline.photo) void discardPhotos([photo]);
    setBaseline(next ?? draft);
    setFields(next ? { key: newId(), draft: next } : { key, draft, resumed });
  }

  function resume(earlier: StoredDraft) {
    // Another new visit opens over this one, unless nothing but its place and date would be lost.
    const holdsWriting = findChangedFields(draft, baseline).some((field) => field !== "placeId" && field !== "date");
    if (!editing && (holdsWriting || resumed)) return void continueDraft(earlier);
    const next = take(earlier, draft);
    void forgetDraft(key);
    if (photo !== next.draft.photo) void discardPhotos([photo]);
    setFields(next);
  }

  const unfinished = { offered, resumed, resume, wouldOverwrite: (earlier: StoredDraft) => wouldOverwrite(earlier, draft) };
  return { draft, draftKey: key, changed, change, close, unfinished };
}
