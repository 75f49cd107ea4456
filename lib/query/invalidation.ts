import { queryOptions } from "@tanstack/react-query";
import { read } from "@/db/connection";
import type { Sql } from "@/db/sql";
import type { Change } from "@/models/change";
import { appQueryClient } from "./client";

/** Each topic, with the writes that outdate its queries. They refresh in this order, so what a save usually returns to comes first. */
const OUTDATED_BY = {
  places: ["all"],
  visitList: ["visits", "all"],
  achievements: ["visits", "all", "achievements"],
  visits: ["visits", "all"],
  summary: ["visits", "all"],
  goals: ["visits", "all", "goals"],
  once: [],
} satisfies Record<string, Change[]>;

type Topic = keyof typeof OUTDATED_BY;

/** A query on the database. Its name starts with its topic, as in "visits/perYear". */
export const sqlQueryOptions = <Result, Parameters extends unknown[]>(
  name: `${Topic}/${string}`,
  select: (sql: Sql, ...parameters: Parameters) => Promise<Result>,
  ...parameters: Parameters
) => queryOptions({ queryKey: [...name.split("/"), ...parameters], queryFn: () => read((sql) => select(sql, ...parameters)) });

export function refreshAfter(change: Change) {
  const outdated = Object.entries<Change[]>(OUTDATED_BY).filter(([, changes]) => changes.includes(change));
  return Promise.all(outdated.map(([topic]) => appQueryClient.invalidateQueries({ queryKey: [topic] })));
}

/** For when no earlier result may be shown, not even until the next arrives. */
export const forgetReads = () => Object.keys(OUTDATED_BY).forEach((topic) => appQueryClient.removeQueries({ queryKey: [topic] }));
