export const JOURNAL_ENTRY = "journal.json";

export const getPhotoEntryName = (photo: string) => `photos/${photo}`;
