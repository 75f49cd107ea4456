// The app's own CSV, and the guard that keeps a cell from being run as a formula. Its words are English in every language.
import Papa from "papaparse";
import type { Snapshot } from "../backup/snapshot";
import { writeNames } from "../names/names";
import { ORDINANCE_TYPES } from "./ordinances";
import { inJournalOrder, type Visit } from "./visit";

/** In the "Place ID" column, stands before the id of a place of one's own, whose name must not be matched to the catalogue. */
export const OWN_PLACE_MARK = "own";

// Text that already starts with apostrophes before the sign gets one more, so that removing one gives back exactly what was written.
const guardCell = (text: string) => text.replace(/^(?='*\s*[=+\-@])/, "'");

export const unguardCell = (cell: string) => cell.replace(/^'(?='*\s*[=+\-@])/, "");

const CATEGORY_CELLS = { temple: "Temple", historic: "Historical site", visitors_center: "Visitors’ center", other: "Other" };

export const ORDINANCE_HEADINGS = {
  baptism: "Baptisms",
  confirmation: "Confirmations",
  initiatory: "Initiatories",
  endowment: "Endowments",
  sealing: "Sealings",
};

type Column = [heading: string, cellOf: (visit: Visit, place: Snapshot["places"][number]) => string | number];

const COLUMNS: Record<Exclude<keyof Visit, "photo">, Column[]> = {
  date: [["Date", ({ date }) => date]],
  placeId: [
    ["Place", (_, { name }) => name],
    ["Category", (_, { category }) => CATEGORY_CELLS[category]],
    ["Place ID", (_, { own, id }) => (own ? `${OWN_PLACE_MARK}:${id}` : id)],
  ],
  title: [["Title", ({ title }) => title]],
  starred: [["Starred", ({ starred }) => (starred ? "yes" : "")]],
  ordinances: ORDINANCE_TYPES.map((type) => [ORDINANCE_HEADINGS[type], ({ ordinances }) => ordinances[type]]),
  // Two decimals are finer than a minute.
  minutesServed: [["Hours served", ({ minutesServed }) => Number((minutesServed / 60).toFixed(2))]],
  names: [["For", ({ names }) => writeNames(names)]],
  notes: [["Notes", ({ notes }) => notes]],
  id: [["Visit ID", ({ id }) => id]],
};

/** Oldest first. The byte-order mark is what makes Excel read it as UTF-8. */
export function buildSpreadsheet({ visits, places }: Snapshot) {
  const columns = Object.values(COLUMNS).flat();
  const placesById = new Map(places.map((place) => [place.id, place]));
  const rows = [...visits]
    .sort(inJournalOrder)
    .map((visit) => columns.map(([, cellOf]) => guardCell(String(cellOf(visit, placesById.get(visit.placeId)!)))));
  // Quoted, so that a program that splits at semicolons or tabs cannot start a formula inside a note.
  const csv = Papa.unparse([columns.map(([heading]) => heading), ...rows], { quotes: (cell: string) => /[;\t]/.test(cell) });
  return new TextEncoder().encode(`\uFEFF${csv}\r\n`);
}
