export const MERGING = [
  // JSON, as `lib/models/merge/history.ts` describes them.
  "ALTER TABLE visits ADD COLUMN edits TEXT NOT NULL DEFAULT '{}'",
  "ALTER TABLE visits ADD COLUMN sourceIds TEXT NOT NULL DEFAULT '[]'",
];
