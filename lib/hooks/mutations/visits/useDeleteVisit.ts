import { t } from "@lingui/core/macro";
import { discardPhotos, holdPhotos } from "@/journal/photos";
import { deleteVisit, undoDelete } from "@/journal/visits";
import { formatDate } from "@/models/calendar";
import type { PersonId } from "@/models/people/person";
import { forgetDraft, getUnfinishedDrafts, keepDraft } from "@/stores/draftStore";
import { showMessage, showToast } from "@/stores/toastStore";
import { usePersonalWrite } from "../usePersonalWrite";

/** The visit's unfinished edits go with it, and come back with it. */
async function deleteWithUndo(personId: PersonId, id: string) {
  const deleted = await deleteVisit(personId, id);
  if (!deleted) return;
  const { visit } = deleted;
  const releasePhoto = holdPhotos([visit.photo]);
  const drafts = getUnfinishedDrafts(personId).filter((draft) => draft.id === id);
  for (const { key } of drafts) await forgetDraft(key);

  const undo = async () => {
    await undoDelete(deleted);
    releasePhoto();
    for (const draft of drafts) await keepDraft(draft);
    showToast(t`The visit of ${{ date: formatDate(visit.date) }} is back.`);
  };
  const onDecline = () => {
    releasePhoto();
    void discardPhotos([visit, ...drafts].map(({ photo }) => photo));
  };
  showMessage({ kind: "deletedVisit", visit, undo, onDecline });
}

export const useDeleteVisit = () => usePersonalWrite(deleteWithUndo, t`The visit was not deleted.`);
