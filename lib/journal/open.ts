import { read, write } from "@/db/connection";
import { selectCatalogueStamp } from "@/db/places";
import { selectQuotes, storeQuotes } from "@/db/quotes";
import { parseCatalogue } from "@/models/places/catalogueSchema";
import bundledCatalogue from "../../assets/data/catalogue.json";
import bundledQuotes from "../../assets/data/quotes.json";
import { reevaluate } from "./achievements";
import { applyCatalogue } from "./catalogue";
import { runIgnoringErrors } from "@/utils/runIgnoringErrors";

/** Opens the database and brings it up to this release: its catalogue, quotes and achievements. */
export async function openJournal() {
  const stamp = await read(selectCatalogueStamp);
  const applyBundled = () => applyCatalogue(parseCatalogue(bundledCatalogue), "bundled");
  // Only the first seeding is essential. The rest can wait for the next launch, so a full phone still opens its journal.
  if (!stamp) await applyBundled();
  else if (stamp.origin === "bundled" && stamp.version !== bundledCatalogue.version) await runIgnoringErrors(applyBundled);
  await runIgnoringErrors(() =>
    write(async (sql) => {
      if (JSON.stringify(await selectQuotes(sql)) !== JSON.stringify(bundledQuotes)) await storeQuotes(sql, bundledQuotes);
      await reevaluate(sql);
    })
  );
}
