import "./expandMacros";
import { readFileSync, statSync } from "node:fs";
import { checkCatalogueSize, readCatalogue } from "@/catalogue/readCatalogue";
import { changesBetween } from "@/models/places/catalogueChanges";
import { parseCatalogue } from "@/models/places/catalogueSchema";
import { CATEGORIES, CATEGORY_NAMES } from "@/models/places/place";
import { formatCount } from "@/models/wording";
import bundled from "../assets/data/catalogue.json";
import { pathOfArgument } from "./nodeFile";

const [file] = process.argv.slice(2);
if (!file) {
  console.error("Usage: pnpm catalogue:check FILE");
  process.exit(2);
}

try {
  const path = pathOfArgument(file);
  checkCatalogueSize(statSync(path).size);
  const { version, places } = readCatalogue(readFileSync(path));
  console.log(`Version: ${version}`);
  for (const category of CATEGORIES)
    console.log(`${CATEGORY_NAMES[category].many.message}: ${places.filter((place) => place.category === category).length}`);
  console.log(`Total: ${places.length}`);
  const { removed } = changesBetween(parseCatalogue(bundled).places, places);
  if (removed.length > 0) {
    console.warn(
      `Warning: the file lacks ${formatCount(removed.length)} ${removed.length === 1 ? "id" : "ids"} that the app has. A place whose id changes counts twice.`
    );
    console.warn(removed.map((id) => `  ${id}`).join("\n"));
  }
} catch (error) {
  console.error(`${file}: ${(error as Error).message}`);
  process.exitCode = 1;
}
