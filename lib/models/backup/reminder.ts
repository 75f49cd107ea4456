import { DAY_MS, toDay, type Day } from "../calendar";

const MOST_VISITS = 10;
const MOST_DAYS = 90;

/** The visits that the last backup lacks, or holds as they were before an edit. */
export interface ChangedVisits {
  count: number;
  /** When the one that has waited longest was edited. */
  earliest: string | null;
}

/** After "Not now", it takes as many visits again, or as long again. */
export function isBackupDue({ count, earliest }: ChangedVisits, dismissal: { at: string; count: number }, today: Day) {
  if (!earliest) return false;
  const waitingSince = Math.max(Date.parse(earliest), Date.parse(dismissal.at) || 0);
  return count - dismissal.count >= MOST_VISITS || toDay(waitingSince + MOST_DAYS * DAY_MS) <= today;
}
