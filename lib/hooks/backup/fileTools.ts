// Everything that reads or writes the user's files. It is loaded as one piece, when first used: see `loadFileTools`.
export { makeBackup, makeSpreadsheet } from "@/backup/makeBackup";
export { findRescue, rebuildJournal } from "@/backup/rebuild";
export { eraseSetAside } from "@/backup/setAside";
export { openRestore, restore } from "@/backup/restore";
export { importVisits, openImport } from "@/import/importVisits";
export { isWorkbook } from "@/import/workbook/readWorkbook";
