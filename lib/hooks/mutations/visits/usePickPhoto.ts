import { Platform } from "react-native";
import { pickPhoto, type PhotoSource } from "@/device/photos/photoPicker";
import type { VisitDraft } from "@/models/visits/visitDraft";
import { parkDraft } from "@/stores/parkedDraftStore";
import { useWrite } from "../useWrite";

async function pickWithDraftParked({ source, draft }: { source: PhotoSource; draft: VisitDraft }) {
  if (Platform.OS !== "android") return pickPhoto(source);
  await parkDraft(draft);
  return pickPhoto(source).finally(() => parkDraft(null));
}

export const usePickPhoto = () => useWrite(pickWithDraftParked, "No photo was added.");
