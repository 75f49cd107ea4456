/** The files that other apps may offer to open with this one, as each platform names them. */
export const OPENABLE_FILE_TYPES = [
  { name: "Backup", uti: "public.zip-archive", mimeTypes: ["application/zip", "application/x-zip-compressed"] },
  { name: "XML", uti: "public.xml", mimeTypes: ["text/xml", "application/xml"] },
  {
    name: "CSV",
    uti: "public.comma-separated-values-text",
    // Mail sent from Windows gives a CSV the type of an old Excel file.
    mimeTypes: ["text/csv", "text/comma-separated-values", "application/csv", "application/vnd.ms-excel"],
  },
  { name: "TSV", uti: "public.tab-separated-values-text", mimeTypes: ["text/tab-separated-values"] },
  {
    name: "Workbook",
    uti: "org.openxmlformats.spreadsheetml.sheet",
    mimeTypes: ["application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"],
  },
];
