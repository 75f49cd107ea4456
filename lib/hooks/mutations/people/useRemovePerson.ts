import { t } from "@lingui/core/macro";
import { removePerson, undoRemovePerson } from "@/journal/people";
import { discardPhotos, holdPhotos } from "@/journal/photos";
import type { PersonId } from "@/models/people/person";
import { forgetDraft, getUnfinishedDrafts, keepDraft } from "@/stores/draftStore";
import { showMessage } from "@/stores/toastStore";
import { useWrite } from "../useWrite";

/** The person's drafts go with them, and come back with them. */
async function removeWithUndo(id: PersonId) {
  const drafts = getUnfinishedDrafts(id);
  const removed = await removePerson(id);
  const photos = [...removed.visits, ...drafts].map(({ photo }) => photo);
  const releasePhotos = holdPhotos(photos);
  for (const { key } of drafts) await forgetDraft(key);

  async function undo() {
    await undoRemovePerson(removed);
    releasePhotos();
    for (const draft of drafts) await keepDraft(draft);
  }
  function onDecline() {
    releasePhotos();
    void discardPhotos(photos);
  }
  showMessage({ kind: "removedPerson", person: removed.person, visits: removed.visits.length, undo, onDecline });
}

export const useRemovePerson = () => useWrite(removeWithUndo, t`Nobody was removed.`);
