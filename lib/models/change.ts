/** What a committed write touched. */
export type Change = "visits" | "goals" | "places" | "achievements";
