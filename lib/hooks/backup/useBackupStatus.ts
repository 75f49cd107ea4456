import { selectLastMerge } from "@/db/merge/lastMerge";
import type { Sql } from "@/db/sql";
import { selectChangedSinceBackup } from "@/db/visits/backedUp";
import { isBackupDue } from "@/models/backup/reminder";
import type { Day } from "@/models/calendar";
import { sqlQueryOptions } from "@/query/invalidation";
import { useBackupStore } from "@/stores/backupStore";
import { useRead } from "../useRead";
import { useToday } from "../useToday";

async function selectStatus(sql: Sql, lastBackupAt: string, dismissal: { at: string; count: number }, today: Day) {
  const changed = await selectChangedSinceBackup(sql);
  const isCountSure = !lastBackupAt || changed.knowsBackup === 1 || changed.count === 0;
  return { lastBackupAt, changed: changed.count, isCountSure, due: isBackupDue(changed, dismissal, today) };
}

export type BackupStatus = Awaited<ReturnType<typeof selectStatus>>;

type BackupState = ReturnType<typeof useBackupStore.getState>;

export const backupStatusQuery = ({ lastBackupAt, reminderDismissedAt: at, changedAtDismissal: count }: BackupState, today: Day) =>
  sqlQueryOptions("allVisits/backup", selectStatus, lastBackupAt, { at, count }, today);

export const useBackupStatus = () => useRead(backupStatusQuery(useBackupStore(), useToday())).data;

export const dismissBackupReminder = (changedAtDismissal: number) =>
  void useBackupStore.save({ reminderDismissedAt: new Date().toISOString(), changedAtDismissal }).catch(console.warn);

export const useLastMerge = () => useRead(sqlQueryOptions("allVisits/lastMerge", selectLastMerge)).data;
