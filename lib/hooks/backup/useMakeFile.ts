import { t } from "@lingui/core/macro";
import { useEffect } from "react";
import { read } from "@/db/connection";
import { hasAnyChanged } from "@/db/visits/backedUp";
import { saveFile, shareFile } from "@/device/files/userFiles";
import { eraseWorkFile } from "@/device/files/workFiles";
import { recordBackup } from "@/journal/backups";
import { onCommit } from "@/journal/commit";
import type { BookOptions, BookScope } from "@/models/book/options";
import type { MadeFile } from "@/models/files";
import type { PersonId } from "@/models/people/person";
import type { ReportProgress } from "@/utils/progress";
import { runIgnoringErrors } from "@/utils/runIgnoringErrors";
import { loadBookTools } from "../book/loadBookTools";
import { useLongWrite } from "../mutations/useLongWrite";
import { useWrite } from "../mutations/useWrite";
import { loadFileTools } from "./loadFileTools";

/** A backup without a person is everyone's. Only that counts as the last backup. */
export type FileOrder =
  | { kind: "backup"; personId?: PersonId }
  | { kind: "spreadsheet"; personId: PersonId }
  | { kind: "book" | "page"; personId: PersonId; scope: BookScope; options: BookOptions };

async function fillOrder(order: FileOrder, report: ReportProgress) {
  if (order.kind === "backup") return (await loadFileTools()).makeBackup(report, order.personId);
  if (order.kind === "spreadsheet") return (await loadFileTools()).makeSpreadsheet(order.personId);
  return (await loadBookTools()).makeBook(order.personId, order.scope, order.options, report);
}

async function make({ order, earlier }: { order: FileOrder; earlier?: MadeFile }, report: ReportProgress) {
  // It may be taking the room that this one needs.
  if (earlier) await runIgnoringErrors(() => eraseWorkFile(earlier.file.name));
  return { ...(await fillOrder(order, report)), kind: order.kind, isWholeBackup: !order.personId };
}

async function save(made: MadeFile & { isWholeBackup: boolean }, report: ReportProgress) {
  const saved = await saveFile(made.file, report);
  if (saved && made.isWholeBackup) await runIgnoringErrors(() => recordBackup(made));
  return saved;
}

/** The app keeps no file with words that the user has since removed. Returns the function that stops watching. */
const eraseWhenOutdated = ({ file, visits }: MadeFile, onErased: () => void) =>
  onCommit(async () => {
    if (!(await read((sql) => hasAnyChanged(sql, visits)))) return;
    onErased();
    await eraseWorkFile(file.name);
  });

/** Makes a file. A browser downloads it at once; a phone then asks where it goes. */
export function useMakeFile() {
  const making = useLongWrite(make, t`The file was not made.`);
  const saving = useLongWrite(save, t`The file was not saved.`);
  const sharing = useWrite(async ({ file }: MadeFile) => shareFile?.(file), t`The file was not shared.`);
  // The share sheet does not tell what became of a file, so the user does.
  const confirming = useWrite(recordBackup, t`The backup was not noted.`);
  const { data: made, reset } = making;
  useEffect(() => made && eraseWhenOutdated(made, reset), [made, reset]);

  function start(order: FileOrder) {
    for (const step of [saving, sharing, confirming]) step.reset();
    making.mutate({ order, earlier: made }, { onSuccess: (next) => shareFile || saving.mutate(next) });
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
