import { queryOptions } from "@tanstack/react-query";
import { read } from "@/db/connection";
import type { Sql } from "@/db/sql";
import type { Change } from "@/models/change";
import { readCache } from "./client";

/** Each kind of read, with the writes that outdate it. They refresh in this order, so what a save usually returns to comes first. */
const OUTDATED_BY = {
  places: ["places"],
  catalogueStamp: ["places"],
  newestVisits: ["visits"],
  standings: ["visits", "places", "achievements"],
  visitsPerYear: ["visits"],
  visitsPerPlace: ["visits"],
  visit: ["visits"],
  lastEntered: ["visits"],
  summary: ["visits", "places"],
  goals: ["visits", "places", "goals"],
  goalYears: ["goals"],
  quotes: [],
  visitToEdit: [],
} satisfies Record<string, Change[]>;

type Topic = keyof typeof OUTDATED_BY;
type Argument = string | number;

export const readOf = <Result, Parameters extends Argument[]>(
  topic: Topic,
  select: (sql: Sql, ...parameters: Parameters) => Promise<Result>,
  ...parameters: Parameters
) => queryOptions({ queryKey: [topic, ...parameters], queryFn: () => read((sql) => select(sql, ...parameters)) });

export function refreshAfter(change: Change) {
  const outdated = Object.entries<Change[]>(OUTDATED_BY).filter(([, changes]) => changes.includes(change));
  return Promise.all(outdated.map(([topic]) => readCache.invalidateQueries({ queryKey: [topic] })));
}
