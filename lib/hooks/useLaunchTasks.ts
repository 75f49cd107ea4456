import { router, type Href } from "expo-router";
import { useEffect, useState } from "react";
import { keepRescueCopy, updateRescueCopy } from "@/backup/rescueCopy";
import { checkIfDue } from "@/catalogue/updates";
import { buildSettings } from "@/config/build";
import { getLocale } from "@/config/i18n";
import { onFileOpened } from "@/device/files/openedFiles";
import { eraseWorkFiles } from "@/device/files/workFiles";
import { offerQuickActions, onQuickAction } from "@/device/quickActions";
import { isInBackground, onBackground, onForeground } from "@/device/lifecycle";
import { catchUpWithRelease } from "@/journal/open";
import { runIgnoringErrors } from "@/utils/runIgnoringErrors";
import { attendReminders } from "@/reminders/control";
import { showOffer, showToast } from "@/stores/toastStore";
import { closeSheets } from "@/stores/sheetStore";
import { refreshWidget } from "@/widget/refresh";
import { recordRoute } from "./routes";
import { offerDrafts } from "./visits/offerDrafts";

async function checkFeed() {
  const { feedUrl } = buildSettings();
  const outcome = feedUrl ? await checkIfDue(feedUrl) : null;
  if (!outcome || (outcome.succeeded && outcome.effect === "none")) return;
  // News about the user's own journal waits to be read.
  if (outcome.succeeded && outcome.effect === "retiredVisited") showOffer({ text: outcome.message, choices: [] });
  else showToast(outcome.message);
}

const openFromOutside = (route: Href) => void closeSheets().then(() => router.push(route));

let lastLocale: string | undefined;

function startLaunchTasks() {
  // A change of language mounts the screens anew, which is no launch: only what has words outside the app is done again.
  const isLaunch = (lastLocale ?? getLocale()) === getLocale();
  lastLocale = getLocale();
  if (isLaunch) for (const task of [catchUpWithRelease, offerDrafts, checkFeed, eraseWorkFiles]) void runIgnoringErrors(task);
  for (const task of [offerQuickActions, refreshWidget]) void runIgnoringErrors(task);
  const stops = [
    keepRescueCopy(),
    onBackground(() => void updateRescueCopy()),
    onForeground(() => void runIgnoringErrors(refreshWidget)),
    attendReminders((visit) => openFromOutside(recordRoute(visit))),
    onFileOpened(() => openFromOutside("/restore?opened=1")),
    onQuickAction((action) => openFromOutside({ pathname: "/quick/[action]", params: { action } })),
  ];
  return () => stops.forEach((stop) => stop());
}

/** What follows a launch once screens can be opened. Nothing waits for any of it. */
export function useLaunchTasks() {
  // iOS also starts the interface for a location event in the background, which is no launch to the user.
  const [opened, setOpened] = useState(() => !isInBackground());
  useEffect(() => (opened ? startLaunchTasks() : onForeground(() => setOpened(true))), [opened]);
}
