import { t } from "@lingui/core/macro";
import { loadBundledPlaces } from "@/journal/bundledCatalogue";
import { applyCatalogue, previewCatalogue } from "@/journal/catalogue";
import { DAY_MS } from "@/models/calendar";
import { explain } from "@/models/errors";
import { describeChanges, describeRetired } from "@/models/places/catalogueChanges";
import { fillInFromBundled } from "@/models/places/translation";
import { useSettingsStore } from "@/stores/settingsStore";
import { runIgnoringErrors } from "@/utils/runIgnoringErrors";
import { fetchCatalogue, FeedUnreachableError } from "./fetchCatalogue";

type UpdateOutcome = { message: string } & ({ succeeded: false } | { succeeded: true; effect: "none" | "changed" | "retiredVisited" });

async function update(url: string): Promise<UpdateOutcome> {
  await useSettingsStore.load();
  await runIgnoringErrors(() => useSettingsStore.save({ lastCheck: Date.now() }));
  try {
    const catalogue = fillInFromBundled(await fetchCatalogue(url), await loadBundledPlaces());
    const { changes, retired } = await previewCatalogue(catalogue);
    // Applied even under the same version, which its keeper may have forgotten to change.
    await applyCatalogue(catalogue, "feed");
    const message = describeChanges(changes);
    if (retired.length > 0) return { succeeded: true, effect: "retiredVisited", message: `${message} ${describeRetired(retired)}` };
    return { succeeded: true, effect: Object.values(changes).flat().length > 0 ? "changed" : "none", message };
  } catch (error) {
    return {
      succeeded: false,
      message: error instanceof FeedUnreachableError ? error.message : t`Places were not updated. ${{ cause: explain(error) }}`,
    };
  }
}

let running: Promise<UpdateOutcome> | undefined;

/** Joins a check that is already under way, so that an older reply can never land after a newer one. */
export const checkForUpdates = (url: string) => (running ??= update(url).finally(() => (running = undefined)));

/** Checks unless the feed was asked within the last day, with or without success. A check dated in the future means the clock was changed. */
export async function checkIfDue(url: string) {
  await useSettingsStore.load();
  const age = Date.now() - useSettingsStore.getState().lastCheck;
  return age >= 0 && age < DAY_MS ? null : checkForUpdates(url);
}
