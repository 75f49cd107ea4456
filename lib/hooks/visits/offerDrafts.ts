import { router, type Href } from "expo-router";
import { read } from "@/db/connection";
import { selectVisit } from "@/db/visits/visits";
import { newId } from "@/device/ids";
import { recoverPickedPhoto } from "@/device/photos/photoPicker";
import { addPhoto, discardPhotos, sweepPhotos } from "@/journal/photos";
import { applyEdit, type StoredDraft } from "@/models/visits/storedDraft";
import { draftsDiffer, toDraft } from "@/models/visits/visitDraft";
import { forgetDraft, getDraftPersonId, getUnfinishedDrafts, keepDraft, useDraftStore } from "@/stores/draftStore";
import { showMessage } from "@/stores/toastStore";
import { runIgnoringErrors } from "@/utils/runIgnoringErrors";

const draftRoute = ({ id, key, original }: StoredDraft): Href =>
  original ? { pathname: "/visit/[id]", params: { id, draft: key } } : { pathname: "/record", params: { draft: key } };

function keepAndOffer(draft: StoredDraft) {
  void keepDraft(draft);
  showMessage({ kind: "draft", draftKey: draft.key });
}

export function discardDraft(draft: StoredDraft) {
  void forgetDraft(draft.key);
  showMessage({
    kind: "discardedDraft",
    draft,
    undo: () => keepAndOffer(draft),
    // The visit's own photo may be waiting for the Undo of its delete.
    onDecline: () => draft.photo !== draft.original?.photo && void discardPhotos([draft.photo]),
  });
}

const findUnfinished = (left: StoredDraft) => getUnfinishedDrafts(getDraftPersonId(left)).find(({ key }) => key === left.key);

/** The draft as the journal now stands: an edit whose visit is gone becomes a new visit, and one with nothing to add is forgotten. */
async function checkAgainstJournal(left: StoredDraft): Promise<StoredDraft | undefined> {
  const stored = await read((sql) => selectVisit(sql, left.visitorId ?? getDraftPersonId(left), left.id));
  const draft = findUnfinished(left);
  if (!draft) return;
  if (!stored) return draft.original ? { ...draft, id: newId(), original: null } : draft;
  const current = toDraft(stored);
  if (draftsDiffer(applyEdit(draft, current).draft, current)) return { ...draft, original: draft.original ?? current };
  // The app may have ended between saving the visit and forgetting its draft.
  await forgetDraft(left.key);
}

/** In a form of its own, over any that is on screen. */
export async function continueDraft(offered: StoredDraft) {
  const draft = await checkAgainstJournal(offered);
  if (draft) void keepDraft(draft);
  router.push(draftRoute(draft ?? offered));
}

/** Offers the forms that were open when the app last ended. One that is neither continued nor discarded is offered again next time. */
export async function offerDrafts() {
  const { drafts } = useDraftStore.getState();
  await sweepPhotos(drafts.map(({ photo }) => photo));
  // Android may end the app while the camera is in front, and hands over its photo at the next launch.
  await runIgnoringErrors(async () => {
    const picked = drafts[0] && (await recoverPickedPhoto());
    const photo = picked && (await addPhoto(picked));
    const draft = drafts[0] && findUnfinished(drafts[0]);
    if (draft && photo) await keepDraft({ ...draft, photo });
  });
  for (const left of [...drafts].reverse()) {
    const draft = await checkAgainstJournal(left);
    if (draft) keepAndOffer(draft);
  }
}
