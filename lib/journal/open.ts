import { read, write } from "@/db/connection";
import { selectPeople } from "@/db/people";
import { selectCatalogueStamp, storeBundledVersion } from "@/db/places";
import { selectQuotes, storeQuotes } from "@/db/quotes";
import { countChangedRows } from "@/db/sql";
import { fillSearchText } from "@/db/visits/visits";
import type { CatalogueOrigin, CataloguePlace } from "@/models/places/place";
import { usePeopleStore } from "@/stores/peopleStore";
import bundledQuotes from "../../assets/data/quotes.json";
import { reevaluate } from "./achievements";
import { BUNDLED_VERSION, loadBundledCatalogue } from "./bundledCatalogue";
import { applyCatalogue, previewCatalogue } from "./catalogue";
import { runIgnoringErrors } from "@/utils/runIgnoringErrors";
import { announceCommit } from "./commit";

/** Once for each build. Its catalogue replaces a feed's only if it is newer, since that feed may have died. */
async function considerBundled(origin: CatalogueOrigin | undefined) {
  const bundled = await loadBundledCatalogue();
  const { isNewer, retired } = await previewCatalogue(bundled);
  const applies = origin !== "feed" || isNewer;
  if (applies) await applyCatalogue(bundled, "bundled");
  await write((sql) => storeBundledVersion(sql, bundled.version));
  return applies ? retired : [];
}

/** Brings the quotes, the search and the achievements up to this release. Nearly always they are already. */
export async function catchUpWithRelease() {
  const hasChanged = await write(async (sql) => {
    const before = await countChangedRows(sql);
    if (JSON.stringify(await selectQuotes(sql)) !== JSON.stringify(bundledQuotes)) await storeQuotes(sql, bundledQuotes);
    await fillSearchText(sql);
    // What Summary has measured already is still true.
    for (const { id } of await selectPeople(sql)) await reevaluate(sql, id, { metrics: [], years: [] });
    return (await countChangedRows(sql)) !== before;
  });
  if (hasChanged) announceCommit({ kind: "all" });
}

/** Opens the database, and takes in a new build's catalogue. Returns the visited places that this retired. */
export async function openJournal() {
  const [people, stamp] = await Promise.all([read(selectPeople), read(selectCatalogueStamp)]);
  usePeopleStore.setState(people, true);
  let retired: CataloguePlace[] = [];
  if (stamp?.bundledVersion === BUNDLED_VERSION) return retired;
  // Only the first seeding is essential. The rest can wait for the next launch, so a full phone still opens its journal.
  if (!stamp) await considerBundled(undefined);
  else await runIgnoringErrors(async () => (retired = await considerBundled(stamp.origin)));
  await runIgnoringErrors(catchUpWithRelease);
  return retired;
}
