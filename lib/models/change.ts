/** What a committed write touched. A change to places, a restore and an import can touch anything. */
export type Change = "visits" | "goals" | "achievements" | "all";
