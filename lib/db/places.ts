import { getLanguage } from "@/config/i18n";
import { entrySchema } from "@/models/places/catalogueSchema";
import type { Catalogue, CatalogueEntry, CatalogueOrigin, OwnPlace, Place } from "@/models/places/place";
import { selectList } from "./selectList";
import type { Sql } from "./sql";

const COLUMNS = Object.keys(entrySchema.shape);
const FLAGS = ["own", "retired", "closed", "locationApproximate"];
const JSON_COLUMNS = ["formerNames", "otherNames", "scheduled", "translations"];

function toJsonMember(column: string) {
  const value = FLAGS.includes(column)
    ? `json(iif(${column}, 'true', 'false'))`
    : JSON_COLUMNS.includes(column)
      ? `json(${column})`
      : column;
  return `'${column}', ${value}`;
}

const OWN_PLACE = `${["own", "id", "name", "category"].map(toJsonMember).join(", ")}, 'edits', json(coalesce(edits, '{}'))`;

const ANY_PLACE = `CASE WHEN own THEN json_patch(json_object(${OWN_PLACE}), json_object('namedAt', updatedAt))
  ELSE json_object(${["own", "retired", ...COLUMNS].map(toJsonMember).join(", ")}) END`;

export const selectPlaces = (sql: Sql) => selectList<Place>(sql, ANY_PLACE, "places");

export const selectPlacesFrom = (sql: Sql, offset: number) =>
  selectList<Place>(sql, ANY_PLACE, "(SELECT * FROM places LIMIT 100 OFFSET ?)", offset);

export const selectOwnPlaces = (sql: Sql) => selectList<OwnPlace>(sql, `json_object(${OWN_PLACE})`, "places WHERE own = 1");

export const selectPlace = async (sql: Sql, id: string) => (await selectList<Place>(sql, ANY_PLACE, "places WHERE id = ?", id))[0] ?? null;

/** An expression for a place's name in the app's language. */
export const shownName = () => (getLanguage() === "en" ? "name" : `coalesce(translations ->> '$.${getLanguage()}.name', name)`);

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

export const selectShownNames = (sql: Sql) => sql.all<{ id: string; name: string }>(`SELECT id, ${shownName()} AS name FROM places`);
