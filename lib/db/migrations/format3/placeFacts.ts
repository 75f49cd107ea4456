// `scheduled` and `translations` are JSON.
export const PLACE_FACTS = [
  "countryCode",
  "announcedDate",
  "groundbreakingDate",
  "dedicatedBy",
  "scheduled",
  "form",
  "stone",
  "setting",
  "translations",
].map((column) => `ALTER TABLE places ADD COLUMN ${column} TEXT`);
