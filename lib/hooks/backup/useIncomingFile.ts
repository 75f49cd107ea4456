import { useEffect } from "react";
import type { RestorePreview } from "@/backup/restore";
import { forgetPickedFile, pickFile } from "@/device/files/userFiles";
import { askToKeepStorage } from "@/device/page";
import type { ImportPreview } from "@/import/importVisits";
import { isZip } from "@/models/files";
import type { ReportProgress } from "@/utils/progress";
import { runIgnoringErrors } from "@/utils/runIgnoringErrors";
import { useLongWrite } from "../mutations/useLongWrite";
import { loadFileTools } from "./loadFileTools";

/** Tells a backup from an import by its content. */
async function pickAndRead(_: void, report: ReportProgress) {
  const file = await pickFile();
  if (!file) return null;
  const { previewRestore, openImport } = await loadFileTools();
  return (await isZip(file))
    ? { name: file.name, backup: await previewRestore(file, report) }
    : { name: file.name, previewWith: await openImport(file, report) };
}

export type Addition = { backup: RestorePreview } | { table: ImportPreview; choices: Record<string, string> };

export interface AdditionResult {
  added: number;
  updated?: number;
  rowsWithoutPhoto?: number[];
}

async function add(addition: Addition, report: ReportProgress): Promise<AdditionResult> {
  void runIgnoringErrors(askToKeepStorage);
  const { restore, importVisits } = await loadFileTools();
  return "backup" in addition ? restore(addition.backup, report) : importVisits(addition.table, addition.choices, report);
}

export function useIncomingFile() {
  useEffect(() => () => void runIgnoringErrors(forgetPickedFile), []);
  return { reading: useLongWrite(pickAndRead, "Nothing was changed."), adding: useLongWrite(add, "Nothing was changed.") };
}
