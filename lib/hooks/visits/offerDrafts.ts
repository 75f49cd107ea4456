import { router } from "expo-router";
import { read } from "@/db/connection";
import { selectPlace } from "@/db/places";
import { selectVisit } from "@/db/visits/visits";
import { recoverPickedPhoto } from "@/device/photos/photoPicker";
import { addPhoto, discardPhotos, sweepPhotos } from "@/journal/photos";
import { toDraft, draftsDiffer, type VisitDraft } from "@/models/visits/visitDraft";
import { findDraft, forgetDraft, keepDraft, useDraftStore } from "@/stores/draftStore";
import { removeOffer, showOffer } from "@/stores/toastStore";
import { runIgnoringErrors } from "@/utils/runIgnoringErrors";
import { visitRoute } from "../routes";

async function discard(draft: VisitDraft) {
  await forgetDraft(draft.id);
  showOffer({
    text: "The unfinished visit was discarded.",
    overForms: true,
    choices: [{ label: "Undo", run: () => keepDraft(draft).then(() => offer(draft)) }],
    onDecline: () => void discardPhotos([draft.photo]),
  });
}

async function offer(draft: VisitDraft) {
  const { id, placeId } = draft;
  const stored = await read((sql) => selectVisit(sql, id));
  // The app may have ended between saving the visit and forgetting its draft.
  if (stored && !draftsDiffer(draft, toDraft(stored))) return void (await forgetDraft(id));
  const place = await read((sql) => selectPlace(sql, placeId ?? ""));
  // A new visit opens over any form that is on screen, so that neither takes the other's place.
  const resume = () => (stored ? router.navigate(visitRoute(id)) : router.push({ pathname: "/record", params: { draft: id } }));
  const resumption = {
    text: `You were ${stored ? "editing" : "writing"} a visit${place ? ` to ${place.name}` : ""} when the app closed.`,
    // An edit comes back by itself in its own form.
    overForms: !stored,
    choices: [
      { label: "Continue", run: resume },
      { label: "Discard", run: () => discard(draft) },
    ],
  };
  showOffer(resumption);
  const stopWatching = useDraftStore.subscribe(() => {
    if (findDraft(id)) return;
    removeOffer(resumption);
    stopWatching();
  });
}

/** Offers the forms that were open when the app last ended. One that is neither continued nor discarded is offered again next time. */
export async function offerDrafts() {
  const { drafts } = useDraftStore.getState();
  await sweepPhotos(drafts.map(({ photo }) => photo));
  // Android may end the app while the camera is in front, and hands over its photo at the next launch.
  await runIgnoringErrors(async () => {
    const picked = drafts[0] && (await recoverPickedPhoto());
    if (drafts[0] && picked) await keepDraft({ ...drafts[0], photo: await addPhoto(picked) });
  });
  for (const draft of [...useDraftStore.getState().drafts].reverse()) if (drafts.some(({ id }) => id === draft.id)) await offer(draft);
}
