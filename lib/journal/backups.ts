import { write } from "@/db/connection";
import { storeBackedUp } from "@/db/visits/backedUp";
import type { VisitVersion } from "@/models/visits/visit";
import { useBackupStore } from "@/stores/backupStore";

/** Notes that a file with these visits is safe outside the app. */
export async function recordBackup({ savedAt, visits }: { savedAt: string; visits: VisitVersion[] }) {
  await write((sql) => storeBackedUp(sql, visits));
  await useBackupStore.save({ lastBackupAt: savedAt, changedAtDismissal: 0 });
}
