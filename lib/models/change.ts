/** What a committed write touched. "places" is the widest, so a restore or import, which can touch anything, reports that. */
export type Change = "visits" | "goals" | "places" | "achievements";
