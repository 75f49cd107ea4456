// `scheduled` is JSON.
export const PLACE_FACTS = [
  "countryCode",
  "announcedDate",
  "groundbreakingDate",
  "dedicatedBy",
  "scheduled",
  "form",
  "stone",
  "setting",
].map((column) => `ALTER TABLE places ADD COLUMN ${column} TEXT`);
