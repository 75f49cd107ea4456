import type { MadeFile } from "@/backup/makeBackup";
import { saveFile, shareFile } from "@/device/files/userFiles";
import { eraseWorkFiles } from "@/device/files/workFiles";
import { useBackupStore } from "@/stores/backupStore";
import type { ReportProgress } from "@/utils/progress";
import { runIgnoringErrors } from "@/utils/runIgnoringErrors";
import { useLongWrite } from "../mutations/useLongWrite";
import { useWrite } from "../mutations/useWrite";
import { loadFileTools } from "./loadFileTools";

export type FileKind = "backup" | "spreadsheet";

async function make(kind: FileKind, report: ReportProgress) {
  const { makeBackup, makeSpreadsheet } = await loadFileTools();
  // An earlier backup may be taking the room that this one needs.
  if (kind === "backup") await runIgnoringErrors(eraseWorkFiles);
  return { kind, ...(await (kind === "backup" ? makeBackup(report) : makeSpreadsheet())) };
}

/** Only this counts as a backup: the app cannot tell what becomes of a file that is shared. */
async function save({ kind, file, savedAt }: MadeFile & { kind: FileKind }) {
  const saved = await saveFile(file);
  if (saved && kind === "backup") await runIgnoringErrors(() => useBackupStore.save({ lastBackupAt: savedAt }));
  return saved;
}

/** Makes a backup or a spreadsheet. A browser downloads it at once; a phone then asks where it goes. */
export function useMakeFile() {
  const making = useLongWrite(make, "The file was not made.");
  const saving = useWrite(save, "The file was not saved.");
  const sharing = useWrite(async ({ file }: MadeFile) => shareFile?.(file), "The file was not shared.");

  function start(kind: FileKind) {
    saving.reset();
    sharing.reset();
    making.mutate(kind, { onSuccess: (made) => shareFile || saving.mutate(made) });
  }

  return { start, making, saving, sharing: shareFile && sharing, problem: making.problem ?? saving.problem ?? sharing.problem };
}
