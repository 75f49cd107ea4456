import { discardPhotos } from "@/journal/photos";
import { deleteVisit, undoDelete } from "@/journal/visits";
import { formatDate } from "@/models/calendar";
import { forgetDraft, getUnfinishedDrafts, keepDraft } from "@/stores/draftStore";
import { showMessage, showToast } from "@/stores/toastStore";
import { useWrite } from "../useWrite";

/** The visit's unfinished edits go with it, and come back with it. */
async function deleteWithUndo(id: string) {
  const deleted = await deleteVisit(id);
  if (!deleted) return;
  const { visit } = deleted;
  const drafts = getUnfinishedDrafts().filter((draft) => draft.id === id);
  for (const { key } of drafts) await forgetDraft(key);

  const undo = async () => {
    await undoDelete(deleted);
    for (const draft of drafts) await keepDraft(draft);
    showToast(`The visit of ${formatDate(visit.date)} is back.`);
  };
  showMessage({ kind: "deletedVisit", visit, undo, onDecline: () => void discardPhotos([visit, ...drafts].map(({ photo }) => photo)) });
}

export const useDeleteVisit = () => useWrite(deleteWithUndo, "The visit was not deleted.");
