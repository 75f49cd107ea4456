import { t } from "@lingui/core/macro";
import { pickPhoto, type PhotoOrigin } from "@/device/photos/photoPicker";
import { addPhoto } from "@/journal/photos";
import { useWrite } from "../useWrite";

async function pickAndAdd(origin: PhotoOrigin) {
  const picked = await pickPhoto(origin);
  return picked && addPhoto(picked);
}

export const usePickPhoto = () => useWrite(pickAndAdd, t`No photo was added.`);
