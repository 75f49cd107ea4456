// Made-up journals for benchmarks, browser flows and screenshots. Nothing here ships in the app.
import type { Database } from "sql.js";
import { DAY_MS } from "../lib/models/calendar";
import { toNameKey } from "../lib/models/names/names";
import { ORDINANCE_TYPES, sumOfOrdinances, type Ordinances } from "../lib/models/visits/ordinances";
import { NO_DETAILS, type Visit } from "../lib/models/visits/visit";

export interface SampleVisit extends Partial<Omit<Visit, "placeId" | "ordinances">> {
  place: string;
  date: string;
  ordinances?: Partial<Ordinances>;
}

export const toVisit = ({ place, ordinances, ...rest }: SampleVisit): Visit => ({
  ...NO_DETAILS,
  id: crypto.randomUUID(),
  placeId: place,
  ordinances: { ...NO_DETAILS.ordinances, ...ordinances },
  ...rest,
});

const ENTERED = "2020-01-01T00:00:00.000Z";

/** Inserts rows directly, as the first person's unless one is named. So achievements follow only at the app's next launch or write. */
export function insertVisits(database: Database, visits: SampleVisit[], personId?: string) {
  const listValues = (source: string) => database.exec(source)[0]?.values.map(String) ?? [];
  // The benchmark also fills the databases of earlier commits, which have fewer columns.
  const stored = listValues("SELECT name FROM pragma_table_info('visits')");
  const owner = personId ?? (stored.includes("personId") ? listValues("SELECT id FROM people ORDER BY seq")[0]! : "");
  const columns = (
    [
      "id",
      "placeId",
      "personId",
      "date",
      "title",
      "starred",
      "minutesServed",
      "notes",
      "names",
      "photo",
      "ordinances",
      ...ORDINANCE_TYPES,
    ] as const
  ).filter((column) => stored.includes(column));
  const insert = database.prepare(`
    INSERT INTO visits (category, createdAt, editedAt, ${columns.join(", ")})
    VALUES ((SELECT category FROM places WHERE id = ?2), '${ENTERED}', '${ENTERED}', ${columns.map((_, index) => `?${index + 1}`).join(", ")})`);
  database.run("BEGIN");
  for (const visit of visits.map(toVisit)) {
    const row = {
      ...visit,
      personId: owner,
      ...visit.ordinances,
      ordinances: sumOfOrdinances(visit.ordinances),
      names: JSON.stringify(visit.names.map((one) => ({ ...one, key: toNameKey(one.name), done: one.ordinance }))),
      starred: Number(visit.starred),
    };
    insert.run(columns.map((column) => row[column]));
  }
  database.run("COMMIT");
  insert.free();
}

/** Returns a function that gives repeatable whole numbers below its argument. */
export function seededRandom(seed: number) {
  let state = seed;
  return (below: number) => Math.floor(((state = (state * 48271) % 2147483647) / 2147483647) * below);
}

/** A day in the twenty years before 2026. */
export const randomDay = (random: ReturnType<typeof seededRandom>) =>
  new Date(Date.UTC(2006, 0, 1) + random(7305) * DAY_MS).toISOString().slice(0, 10);

const NOTES = ["", "", "Went with the family.", "Early session, then breakfast together. Took names from Grandmother’s line."];

const LONG_NOTE = `${"We drove through the night, and talked about the old farm all the way. ".repeat(27)}Renée brought peaches.`;

export interface JournalShape {
  places: { id: string; category: string }[];
  /** A temple visit gets from 1 up to this many. */
  mostOrdinances: number;
  mostHours?: number;
}

/** Visits in no order of date. One in 20 has a note of nearly 2,000 characters, and one in 100 a title and a star. */
export function generateLifetime(count: number, { places, mostOrdinances, mostHours = 0 }: JournalShape, seed = 1830): SampleVisit[] {
  const random = seededRandom(seed);
  const any = <Item>(items: readonly Item[]) => items[random(items.length)] as Item;
  return Array.from({ length: count }, () => {
    const { id, category } = any(places);
    return {
      place: id,
      date: randomDay(random),
      ordinances: category === "temple" && mostOrdinances > 0 ? { [any(ORDINANCE_TYPES)]: 1 + random(mostOrdinances) } : {},
      minutesServed: 30 * random(2 * mostHours + 1),
      notes: random(20) === 0 ? LONG_NOTE : any(NOTES),
      ...(random(100) === 0 && { title: any(["Family wedding", "Open house", "Ward temple day", "Youth trip"]), starred: true }),
    };
  });
}

/** The head of a JPEG of that size, then `body`. A PDF holds a JPEG as it is, so no more of it is ever read. */
export const fakeJpeg = (width: number, height: number, body: Uint8Array = new Uint8Array()) =>
  Buffer.concat([
    Buffer.from([0xff, 0xd8, 0xff, 0xc0, 0, 17, 8, height >> 8, height, width >> 8, width, 3]),
    body,
    Buffer.from([0xff, 0xd9]),
  ]);
