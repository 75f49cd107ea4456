import type { Catalogue, CatalogueEntry, CatalogueOrigin, Place } from "@/models/places/place";
import type { Sql } from "./sql";

type PlaceRow = Omit<Place, "locationApproximate" | "retired"> & { locationApproximate: number; retired: number };

const toPlace = (row: PlaceRow): Place => ({ ...row, locationApproximate: row.locationApproximate === 1, retired: row.retired === 1 });

export const selectPlaces = async (sql: Sql) => (await sql.all<PlaceRow>("SELECT * FROM places")).map(toPlace);

export const selectPlace = async (sql: Sql, id: string) =>
  (await sql.all<PlaceRow>("SELECT * FROM places WHERE id = ?", id)).map(toPlace)[0] ?? null;

interface CatalogueStamp {
  version: string;
  origin: CatalogueOrigin;
  appliedAt: string;
}

export const selectCatalogueStamp = async (sql: Sql) =>
  (await sql.all<CatalogueStamp>("SELECT version, origin, appliedAt FROM catalogue"))[0] ?? null;

const COLUMNS: (keyof CatalogueEntry)[] = [
  "name",
  "category",
  "status",
  "lat",
  "lon",
  "locationApproximate",
  "address",
  "city",
  "region",
  "country",
  "phone",
  "website",
  "imageUrl",
  "dedicationDate",
  "sizeSqFt",
  "progressNote",
  "updatedAt",
];

// "WHERE true" tells SQLite's parser that the ON belongs to the upsert, not to a join.
const UPSERT_PLACES = `
  INSERT INTO places (id, ${COLUMNS.join(", ")})
  SELECT value ->> 'id', ${COLUMNS.map((column) => `value ->> '${column}'`).join(", ")} FROM json_each(?) WHERE true
  ON CONFLICT (id) DO UPDATE SET retired = 0, ${COLUMNS.map((column) => `${column} = excluded.${column}`).join(", ")}`;

export async function storeCatalogue(sql: Sql, { version, places }: Catalogue, origin: CatalogueOrigin) {
  await sql.run("UPDATE places SET retired = 1");
  await sql.run(UPSERT_PLACES, JSON.stringify(places));
  await sql.run("REPLACE INTO catalogue VALUES (1, ?, ?, ?)", version, origin, new Date().toISOString());
}
