import { read } from "@/db/connection";
import { selectCatalogueStamp } from "@/db/places";
import { applyCatalogue } from "@/journal/catalogue";
import { explain } from "@/models/errors";
import { fetchCatalogue, FeedUnreachableError } from "./fetchCatalogue";

const DAY_MS = 24 * 60 * 60 * 1000;

interface UpdateOutcome {
  succeeded: boolean;
  message: string;
}

async function update(url: string): Promise<UpdateOutcome> {
  try {
    const catalogue = await fetchCatalogue(url);
    const before = await read(selectCatalogueStamp);
    // Applied even under the same version, which its keeper may have forgotten to change.
    await applyCatalogue(catalogue, "feed");
    return { succeeded: true, message: before?.version === catalogue.version ? "Places are up to date." : "Places were updated." };
  } catch (error) {
    return {
      succeeded: false,
      message: error instanceof FeedUnreachableError ? error.message : `Places were not updated. ${explain(error)}`,
    };
  }
}

let running: Promise<UpdateOutcome> | undefined;

/** Joins a check that is already under way, so that an older reply can never land after a newer one. */
export const checkForUpdates = (url: string) => (running ??= update(url).finally(() => (running = undefined)));

/** Checks unless a check succeeded within the last day. A check dated in the future means the clock was changed. */
export async function checkIfDue(url: string) {
  const stamp = await read(selectCatalogueStamp);
  const age = stamp?.origin === "feed" ? Date.now() - Date.parse(stamp.appliedAt) : Infinity;
  return age >= 0 && age < DAY_MS ? null : checkForUpdates(url);
}
