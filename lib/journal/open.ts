import { read, write } from "@/db/connection";
import { selectPeople } from "@/db/people";
import { selectCatalogueStamp, storeBundledVersion } from "@/db/places";
import { selectQuotes, storeQuotes } from "@/db/quotes";
import { fillSearchText } from "@/db/visits/visits";
import type { CatalogueOrigin, CataloguePlace } from "@/models/places/place";
import { usePeopleStore } from "@/stores/peopleStore";
import bundledQuotes from "../../assets/data/quotes.json";
import { reevaluateEveryone } from "./achievements";
import { BUNDLED_VERSION, loadBundledCatalogue } from "./bundledCatalogue";
import { applyCatalogue, previewCatalogue } from "./catalogue";
import { runIgnoringErrors } from "@/utils/runIgnoringErrors";

/** Once for each build. Its catalogue replaces a feed's only if it is newer, since that feed may have died. */
async function considerBundled(origin: CatalogueOrigin | undefined) {
  const bundled = await loadBundledCatalogue();
  const { isNewer, retired } = await previewCatalogue(bundled);
  const applies = origin !== "feed" || isNewer;
  if (applies) await applyCatalogue(bundled, "bundled");
  await write((sql) => storeBundledVersion(sql, bundled.version));
  return applies ? retired : [];
}

/** Opens the database and brings it up to this release: its catalogue, quotes and achievements. Returns the visited places that this retired. */
export async function openJournal() {
  usePeopleStore.setState(await read(selectPeople), true);
  const stamp = await read(selectCatalogueStamp);
  let retired: CataloguePlace[] = [];
  // Only the first seeding is essential. The rest can wait for the next launch, so a full phone still opens its journal.
  if (!stamp) await considerBundled(undefined);
  else if (stamp.bundledVersion !== BUNDLED_VERSION) await runIgnoringErrors(async () => (retired = await considerBundled(stamp.origin)));
  await runIgnoringErrors(() =>
    write(async (sql) => {
      if (JSON.stringify(await selectQuotes(sql)) !== JSON.stringify(bundledQuotes)) await storeQuotes(sql, bundledQuotes);
      await fillSearchText(sql);
      await reevaluateEveryone(sql);
    })
  );
  return retired;
}
