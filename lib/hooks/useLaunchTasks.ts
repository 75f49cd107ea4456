import { router, type Href } from "expo-router";
import { useEffect } from "react";
import { checkIfDue } from "@/catalogue/updates";
import { buildSettings } from "@/config/build";
import { read } from "@/db/connection";
import { selectVisit } from "@/db/visits/visits";
import { offerQuickActions, onQuickAction } from "@/device/quickActions";
import { onForeground } from "@/device/lifecycle";
import { recoverPickedPhoto } from "@/device/photos/photoPicker";
import { runIgnoringErrors } from "@/utils/runIgnoringErrors";
import { addPhoto, sweepPhotos } from "@/journal/photos";
import { attendReminders } from "@/reminders/control";
import { showToast } from "@/stores/toastStore";
import { parkDraft, parkedDraftStore } from "@/stores/parkedDraftStore";
import { closeSheets } from "@/stores/sheetStore";
import { refreshWidget } from "@/widget/refresh";
import { recordRoute, visitRoute } from "./routes";

async function checkFeed() {
  const { feedUrl } = buildSettings();
  const outcome = feedUrl ? await checkIfDue(feedUrl) : null;
  if (outcome && !outcome.succeeded) showToast(outcome.message);
}

/** Reopens a form that Android closed while the photo picker was in front, with the photo that was picked. */
async function resumeParkedDraft() {
  const { draft } = parkedDraftStore.getState();
  await sweepPhotos(draft?.photo);
  if (!draft) return;
  const picked = await recoverPickedPhoto().catch(() => null);
  if (picked) await parkDraft({ ...draft, photo: await addPhoto(picked) });
  const isEdit = await read((sql) => selectVisit(sql, draft.id));
  router.push(isEdit ? { pathname: "/visit/[id]", params: { id: draft.id, resume: "1" } } : "/record?resume=1");
}

const openFromOutside = (route: Href) => void closeSheets().then(() => router.push(route));

/** What follows a launch once screens can be opened. Nothing waits for any of it. */
export function useLaunchTasks() {
  useEffect(() => {
    for (const task of [resumeParkedDraft, checkFeed, offerQuickActions, refreshWidget]) void runIgnoringErrors(task);
  }, []);
  useEffect(() => onForeground(() => void runIgnoringErrors(refreshWidget)), []);
  useEffect(() => attendReminders((visit) => openFromOutside(recordRoute(visit))), []);
  useEffect(() => onQuickAction((action) => openFromOutside({ pathname: "/quick/[action]", params: { action } })), []);
}
