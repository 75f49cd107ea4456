import { read } from "@/db/connection";
import { selectShownNames } from "@/db/places";
import { selectUnusualVisits } from "@/db/visits/list";
import { listTexts } from "@/models/book/contents";
import type { PersonId } from "@/models/people/person";
import type { Visit } from "@/models/visits/visit";
import type { VisitSelection } from "@/models/visits/visitList";
import { mapInTurns, trackProgress } from "@/utils/progress";
import { loadFonts } from "./type/fonts";
import { PLAIN_CHARACTERS, toPrintable } from "./type/runs";

/** The visits with writing that the book's fonts lack, and the test for any other text. */
export async function findUnprintable(personId: PersonId, selection: VisitSelection) {
  const [fonts, places] = await Promise.all([loadFonts(), read(selectShownNames)]);
  const canPrint = (text: string) => toPrintable(fonts, text).isWhole;
  const placeIds = places.filter(({ name }) => !canPrint(name)).map(({ id }) => id);
  const unusual = await read((sql) => selectUnusualVisits(sql, personId, selection, placeIds, PLAIN_CHARACTERS));
  const placesById = new Map(places.map((place) => [place.id, place]));
  const isWhole = (visit: Visit) => listTexts({ visit, place: placesById.get(visit.placeId)! }).every(canPrint);
  const found = await mapInTurns(unusual, trackProgress(), (visit) => (isWhole(visit) ? [] : [visit]));
  return { visits: found.flat(), canPrint };
}
