import { Platform } from "react-native";
import { pickPhoto, type PhotoOrigin } from "@/device/photos/photoPicker";
import { addPhoto } from "@/journal/photos";
import type { VisitDraft } from "@/models/visits/visitDraft";
import { parkDraft } from "@/stores/parkedDraftStore";
import { useWrite } from "../useWrite";

async function pickWithDraftParked({ source, draft }: { source: PhotoOrigin; draft: VisitDraft }) {
  if (Platform.OS === "android") await parkDraft(draft);
  const picked = await pickPhoto(source).finally(() => parkDraft(null));
  return picked && addPhoto(picked);
}

export const usePickPhoto = () => useWrite(pickWithDraftParked, "No photo was added.");
