import { t } from "@lingui/core/macro";
import { useEffect, useRef } from "react";
import type { RestorePreview } from "@/backup/restore";
import { pickFile, receiveFile } from "@/device/files/userFiles";
import { askToKeepStorage } from "@/device/page";
import type { ImportPreview } from "@/import/importVisits";
import { isZip, type IncomingFile, type ReadableFile } from "@/models/files";
import type { MergeChoices } from "@/models/merge/planMerge";
import { getPersonId } from "@/stores/peopleStore";
import { reportStage, type ReportProgress } from "@/utils/progress";
import { runIgnoringErrors } from "@/utils/runIgnoringErrors";
import { useLongWrite } from "../mutations/useLongWrite";
import { loadFileTools } from "./loadFileTools";

/** Tells a backup from an import by its content. */
async function previewFile(file: ReadableFile, report: ReportProgress) {
  const { openRestore, openImport, isWorkbook } = await loadFileTools();
  const reading = reportStage(report, 0, 0.5);
  const start = async <Preview>(previewWith: (answers: object, report: ReportProgress) => Promise<Preview>) => ({
    previewWith,
    firstPreview: await previewWith({}, reportStage(report, 0.5, 1)),
  });
  const isBackup = (await isZip(file)) && !(await isWorkbook(file));
  if (isBackup) return { name: file.name, backup: await start(await openRestore(file, reading)) };
  return { name: file.name, table: await start(await openImport(file, getPersonId(), reading)) };
}

export type FilePreview = RestorePreview | ImportPreview;

export interface AdditionResult {
  added: number;
  updated: number;
  rowsWithoutPhoto?: number[];
}

async function add({ preview, choices }: { preview: FilePreview; choices: MergeChoices }, report: ReportProgress): Promise<AdditionResult> {
  void runIgnoringErrors(askToKeepStorage);
  const { restore, importVisits } = await loadFileTools();
  return preview.kind === "restore" ? restore(preview, choices, report) : importVisits(preview, choices, report);
}

export function useIncomingFile() {
  const held = useRef<IncomingFile>(null);
  const forget = () => runIgnoringErrors(() => held.current?.forget());
  useEffect(() => () => void forget(), []);

  async function read(origin: "picker" | "otherApp", report: ReportProgress) {
    const file = await (origin === "picker" ? pickFile() : receiveFile());
    await forget();
    held.current = file;
    return file && previewFile(file, report);
  }

  return { reading: useLongWrite(read, t`Nothing was changed.`), adding: useLongWrite(add, t`Nothing was changed.`) };
}
