export const VISIT_SEARCH = [
  "CREATE INDEX visitsWithNotes ON visits (personId, date) WHERE trim(notes, char(9, 10, 13, 32)) <> ''",
  "CREATE INDEX visitsWithTitle ON visits (personId, title) WHERE title <> ''",
  // Opening the journal fills these in again, with the words that follow an apostrophe.
  "UPDATE visits SET searchText = NULL WHERE title || notes GLOB '*[''`´‘’ʻʼ]*'",
];
