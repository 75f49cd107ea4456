import { discardPhotos } from "@/journal/photos";
import { deleteVisit, undoDelete } from "@/journal/visits";
import { formatDate } from "@/models/calendar";
import { showOffer, showToast } from "@/stores/toastStore";
import { useWrite } from "../useWrite";

async function deleteWithUndo(id: string) {
  const deleted = await deleteVisit(id);
  if (!deleted) return;
  const visit = `The visit of ${formatDate(deleted.visit.date)}`;
  showOffer({
    text: `${visit} was deleted.`,
    lasting: true,
    choices: [{ label: "Undo", run: () => undoDelete(deleted).then(() => showToast(`${visit} is back.`)) }],
    onDecline: () => void discardPhotos([deleted.visit.photo]),
  });
}

export const useDeleteVisit = () => useWrite(deleteWithUndo, "The visit was not deleted.");
