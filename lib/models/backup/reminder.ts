import { DAY_MS, toDay, type Day } from "../calendar";

const MOST_VISITS = 10;
const MOST_DAYS = 90;

/** The visits added or edited since some moment. */
export interface ChangedVisits {
  count: number;
  /** When the one that has waited longest was edited. */
  earliest: string | null;
}

/** After "Not now", it takes as many visits again, or as long again. */
export function isBackupDue(sinceBackup: ChangedVisits, sinceDismissal: ChangedVisits, dismissedAt: string, today: Day) {
  if (!sinceBackup.earliest) return false;
  const waitingSince = Math.max(Date.parse(sinceBackup.earliest), Date.parse(dismissedAt) || 0);
  return Math.min(sinceBackup.count, sinceDismissal.count) >= MOST_VISITS || toDay(waitingSince + MOST_DAYS * DAY_MS) <= today;
}
