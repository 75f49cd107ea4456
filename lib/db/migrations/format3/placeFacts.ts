// `scheduled` and `translations` are JSON.
const COLUMNS = [
  "countryCode",
  "announcedDate",
  "groundbreakingDate",
  "dedicatedBy",
  "scheduled",
  "form",
  "stone",
  "setting",
  "translations",
];

export const PLACE_FACTS = [
  ...COLUMNS.map((column) => `ALTER TABLE places ADD COLUMN ${column} TEXT`),
  "DROP INDEX placesByCategory",
  "CREATE INDEX placesByCategory ON places (category, retired, own, id, country, dedicationDate)",
];
