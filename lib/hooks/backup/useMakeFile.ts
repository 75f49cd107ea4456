import { useEffect } from "react";
import type { MadeFile } from "@/backup/makeBackup";
import { read } from "@/db/connection";
import { hasAnyChanged } from "@/db/visits/backedUp";
import { saveFile, shareFile } from "@/device/files/userFiles";
import { eraseWorkFile } from "@/device/files/workFiles";
import { recordBackup } from "@/journal/backups";
import { onCommit } from "@/journal/commit";
import type { ReportProgress } from "@/utils/progress";
import { runIgnoringErrors } from "@/utils/runIgnoringErrors";
import { useLongWrite } from "../mutations/useLongWrite";
import { useWrite } from "../mutations/useWrite";
import { loadFileTools } from "./loadFileTools";

export type FileKind = "backup" | "spreadsheet";

async function make({ kind, earlier }: { kind: FileKind; earlier?: MadeFile }, report: ReportProgress) {
  const { makeBackup, makeSpreadsheet } = await loadFileTools();
  // It may be taking the room that this one needs.
  if (earlier) await runIgnoringErrors(() => eraseWorkFile(earlier.file.name));
  return { kind, ...(await (kind === "backup" ? makeBackup(report) : makeSpreadsheet())) };
}

async function save(made: MadeFile & { kind: FileKind }, report: ReportProgress) {
  const saved = await saveFile(made.file, report);
  if (saved && made.kind === "backup") await runIgnoringErrors(() => recordBackup(made));
  return saved;
}

/** The app keeps no file with words that the user has since removed. Returns the function that stops watching. */
const eraseWhenOutdated = ({ file, visits }: MadeFile, onErased: () => void) =>
  onCommit(async () => {
    if (!(await read((sql) => hasAnyChanged(sql, visits)))) return;
    onErased();
    await eraseWorkFile(file.name);
  });

/** Makes a backup or a spreadsheet. A browser downloads it at once; a phone then asks where it goes. */
export function useMakeFile() {
  const making = useLongWrite(make, "The file was not made.");
  const saving = useLongWrite(save, "The file was not saved.");
  const sharing = useWrite(async ({ file }: MadeFile) => shareFile?.(file), "The file was not shared.");
  // The share sheet does not tell what became of a file, so the user does.
  const confirming = useWrite(recordBackup, "The backup was not noted.");
  const { data: made, reset } = making;
  useEffect(() => made && eraseWhenOutdated(made, reset), [made, reset]);

  function start(kind: FileKind) {
    for (const step of [saving, sharing, confirming]) step.reset();
    making.mutate({ kind, earlier: made }, { onSuccess: (next) => shareFile || saving.mutate(next) });
  }

  const problem = making.problem ?? saving.problem ?? sharing.problem ?? confirming.problem;
  return {
    start,
    making,
    saving,
    sharing: shareFile && sharing,
    confirming,
    isSaved: Boolean(saving.data) || confirming.isSuccess,
    problem,
  };
}
