import { entrySchema } from "@/models/places/catalogueSchema";
import type { Catalogue, CatalogueEntry, CatalogueOrigin, CataloguePlace, OwnPlace, Place } from "@/models/places/place";
import type { Sql } from "./sql";

type Flag = "own" | "retired" | "closed" | "locationApproximate";
type List = "formerNames" | "otherNames";
type PlaceRow = Omit<CataloguePlace, Flag | List | "scheduled"> &
  Record<Flag, number> &
  Record<List, string> & { scheduled: string | null; edits: string | null };

const toOwnPlace = ({ id, name, category, edits }: PlaceRow): OwnPlace => ({
  own: true,
  id,
  name,
  category,
  edits: JSON.parse(edits ?? "{}"),
});

function toPlace(row: PlaceRow): Place {
  if (row.own) return { ...toOwnPlace(row), namedAt: row.updatedAt ?? undefined };
  const { edits, ...entry } = row;
  return {
    ...entry,
    own: false,
    retired: row.retired === 1,
    closed: row.closed === 1,
    locationApproximate: row.locationApproximate === 1,
    formerNames: JSON.parse(row.formerNames),
    otherNames: JSON.parse(row.otherNames),
    scheduled: row.scheduled ? JSON.parse(row.scheduled) : null,
  };
}

export const selectPlaces = async (sql: Sql) => (await sql.all<PlaceRow>("SELECT * FROM places")).map(toPlace);

export const selectOwnPlaces = async (sql: Sql) => (await sql.all<PlaceRow>("SELECT * FROM places WHERE own = 1")).map(toOwnPlace);

export const selectPlace = async (sql: Sql, id: string) =>
  (await sql.all<PlaceRow>("SELECT * FROM places WHERE id = ?", id)).map(toPlace)[0] ?? null;

export const selectCategory = async (sql: Sql, id: string) =>
  (await sql.all<Pick<Place, "category">>("SELECT category FROM places WHERE id = ?", id))[0]?.category;

interface CatalogueStamp {
  version: string;
  origin: CatalogueOrigin;
  appliedAt: string;
  bundledVersion: string | null;
}

export const selectCatalogueStamp = async (sql: Sql) =>
  (await sql.all<CatalogueStamp>("SELECT version, origin, appliedAt, bundledVersion FROM catalogue"))[0] ?? null;

export const storeBundledVersion = (sql: Sql, version: string) => sql.run("UPDATE catalogue SET bundledVersion = ?", version);

const COLUMNS = Object.keys(entrySchema.shape);

// "WHERE true" tells SQLite's parser that the ON belongs to the upsert, not to a join.
const INSERT_ENTRIES = `
  INSERT INTO places (retired, ${COLUMNS.join(", ")})
  SELECT ?, ${COLUMNS.map((column) => `value ->> '${column}'`).join(", ")} FROM json_each(?) WHERE true`;

const UPSERT_ENTRIES = `${INSERT_ENTRIES}
  ON CONFLICT (id) DO UPDATE SET retired = 0, ${COLUMNS.flatMap((column) => (column === "id" ? [] : `${column} = excluded.${column}`)).join(", ")}
  WHERE own = 0`;

export async function storeCatalogue(sql: Sql, { version, places }: Catalogue, origin: CatalogueOrigin) {
  await sql.run("UPDATE places SET retired = 1 WHERE own = 0");
  await sql.run(UPSERT_ENTRIES, 0, JSON.stringify(places));
  await sql.run(
    `INSERT INTO catalogue (single, version, origin, appliedAt) VALUES (1, ?1, ?2, ?3)
     ON CONFLICT DO UPDATE SET version = ?1, origin = ?2, appliedAt = ?3`,
    version,
    origin,
    new Date().toISOString()
  );
}

/** Adds, as retired, those of another catalogue's places that are not stored. */
export const storeMissingPlaces = (sql: Sql, places: CatalogueEntry[]) =>
  sql.run(`${INSERT_ENTRIES} ON CONFLICT (id) DO NOTHING`, 1, JSON.stringify(places));

const UPSERT_OWN_PLACES = `
  INSERT INTO places (own, id, name, category, edits)
  SELECT 1, value ->> 'id', value ->> 'name', value ->> 'category', value ->> 'edits' FROM json_each(?) WHERE true
  ON CONFLICT (id) DO UPDATE SET name = excluded.name, category = excluded.category, edits = excluded.edits WHERE own = 1`;

export const storeOwnPlaces = (sql: Sql, places: OwnPlace[]) => sql.run(UPSERT_OWN_PLACES, JSON.stringify(places));

export const markNamed = (sql: Sql, id: string) =>
  sql.run("UPDATE places SET updatedAt = ? WHERE own = 1 AND id = ?", new Date().toISOString(), id);
