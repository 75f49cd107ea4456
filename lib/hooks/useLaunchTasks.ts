import { router, type Href } from "expo-router";
import { useEffect } from "react";
import { checkIfDue } from "@/catalogue/updates";
import { buildSettings } from "@/config/build";
import { offerQuickActions, onQuickAction } from "@/device/quickActions";
import { onForeground } from "@/device/lifecycle";
import { runIgnoringErrors } from "@/utils/runIgnoringErrors";
import { attendReminders } from "@/reminders/control";
import { showToast } from "@/stores/toastStore";
import { closeSheets } from "@/stores/sheetStore";
import { refreshWidget } from "@/widget/refresh";
import { recordRoute } from "./routes";
import { offerDrafts } from "./visits/offerDrafts";

async function checkFeed() {
  const { feedUrl } = buildSettings();
  const outcome = feedUrl ? await checkIfDue(feedUrl) : null;
  if (outcome && !outcome.succeeded) showToast(outcome.message);
}

const openFromOutside = (route: Href) => void closeSheets().then(() => router.push(route));

/** What follows a launch once screens can be opened. Nothing waits for any of it. */
export function useLaunchTasks() {
  useEffect(() => {
    for (const task of [offerDrafts, checkFeed, offerQuickActions, refreshWidget]) void runIgnoringErrors(task);
  }, []);
  useEffect(() => onForeground(() => void runIgnoringErrors(refreshWidget)), []);
  useEffect(() => attendReminders((visit) => openFromOutside(recordRoute(visit))), []);
  useEffect(() => onQuickAction((action) => openFromOutside({ pathname: "/quick/[action]", params: { action } })), []);
}
