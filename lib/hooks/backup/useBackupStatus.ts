import { useQuery } from "@tanstack/react-query";
import { selectLastImport } from "@/db/lastImport";
import type { Sql } from "@/db/sql";
import { selectChangedSince } from "@/db/visits/counts";
import { isBackupDue } from "@/models/backup/reminder";
import type { Day } from "@/models/calendar";
import { sqlQueryOptions } from "@/query/invalidation";
import { useBackupStore } from "@/stores/backupStore";
import { useToday } from "../useToday";

async function selectStatus(sql: Sql, lastBackupAt: string, dismissedAt: string, today: Day) {
  const sinceBackup = await selectChangedSince(sql, lastBackupAt);
  const sinceDismissal = dismissedAt > lastBackupAt ? await selectChangedSince(sql, dismissedAt) : sinceBackup;
  return { lastBackupAt, changed: sinceBackup.count, due: isBackupDue(sinceBackup, sinceDismissal, dismissedAt, today) };
}

export function useBackupStatus() {
  const { lastBackupAt, reminderDismissedAt } = useBackupStore();
  return useQuery(sqlQueryOptions("summary/backup", selectStatus, lastBackupAt, reminderDismissedAt, useToday())).data;
}

export const dismissBackupReminder = () => void useBackupStore.save({ reminderDismissedAt: new Date().toISOString() }).catch(console.warn);

export const useLastImport = () => useQuery(sqlQueryOptions("summary/lastImport", selectLastImport)).data;
