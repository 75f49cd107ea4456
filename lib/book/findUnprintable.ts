import { read } from "@/db/connection";
import { listTexts } from "@/models/book/contents";
import type { BookScope } from "@/models/book/options";
import type { PersonId } from "@/models/people/person";
import { mapInTurns, trackProgress } from "@/utils/progress";
import { selectScope } from "./readContents";
import { loadFonts } from "./type/fonts";
import { toPrintable } from "./type/runs";

/** The visits with writing that the book's fonts lack, and the test for any other text. */
export async function findUnprintable(personId: PersonId, scope: BookScope) {
  const fonts = await loadFonts();
  const canPrint = (text: string) => toPrintable(fonts, text).isWhole;
  const { visits } = await read((sql) => selectScope(sql, personId, scope));
  const found = await mapInTurns(visits, trackProgress(), (one) => (listTexts(one).every(canPrint) ? [] : [one.visit]));
  return { visits: found.flat(), canPrint };
}
