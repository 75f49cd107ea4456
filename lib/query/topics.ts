import { queryOptions } from "@tanstack/react-query";
import { read } from "@/db/connection";
import type { Sql } from "@/db/sql";
import type { Change } from "@/models/change";
import { readCache } from "./cache";

/** Each kind of read, with the writes that outdate it. */
const OUTDATED_BY = {
  places: ["places"],
  catalogueStamp: ["places"],
  visitsPerPlace: ["visits"],
  visitsPerYear: ["visits"],
  visitPages: ["visits"],
  lastEntered: ["visits"],
  visit: ["visits"],
  summary: ["visits", "places"],
  standings: ["visits", "places", "achievements"],
  goals: ["visits", "places", "goals"],
  goalYears: ["goals"],
  quotes: [],
  visitToEdit: [],
} satisfies Record<string, Change[]>;

type Topic = keyof typeof OUTDATED_BY;
type Argument = string | number;

export const keyFor = (topic: Topic, ...parameters: Argument[]) => [topic, ...parameters];

export const readOf = <Result, Parameters extends Argument[]>(
  topic: Topic,
  select: (sql: Sql, ...parameters: Parameters) => Promise<Result>,
  ...parameters: Parameters
) => queryOptions({ queryKey: keyFor(topic, ...parameters), queryFn: () => read((sql) => select(sql, ...parameters)) });

export function refreshAfter(change: Change) {
  const outdatedBy: Record<string, Change[]> = OUTDATED_BY;
  return readCache.invalidateQueries({ predicate: ({ queryKey }) => outdatedBy[String(queryKey[0])]?.includes(change) ?? false });
}
