import { notifyManager, queryOptions, type QueryFilters, type QueryKey } from "@tanstack/react-query";
import { read } from "@/db/connection";
import type { Sql } from "@/db/sql";
import type { Change } from "@/models/change";
import type { PersonId } from "@/models/people/person";
import { appQueryClient } from "./client";

/** Each topic, with the writes that outdate its queries. */
const OUTDATED_BY = {
  places: ["all"],
  visitList: ["visits", "all"],
  achievements: ["visits", "all", "achievements"],
  visits: ["visits", "all"],
  summary: ["visits", "all"],
  goals: ["visits", "all", "goals"],
  news: ["visits", "all", "achievements", "goals"],
  allVisits: ["visits", "all"],
  once: [],
} satisfies Record<string, Change["kind"][]>;

type Topic = keyof typeof OUTDATED_BY;

/** These are one person's, so another's write leaves them current. */
const PERSONAL_TOPICS = ["visitList", "achievements", "visits", "summary", "goals"] as const satisfies Topic[];

type PersonalTopic = (typeof PERSONAL_TOPICS)[number];

/** A query on what is shared, or on everyone at once. Its name starts with its topic, as in "places/one". */
export const sqlQueryOptions = <Result, Parameters extends unknown[]>(
  name: `${Exclude<Topic, PersonalTopic>}/${string}`,
  select: (sql: Sql, ...parameters: Parameters) => Promise<Result>,
  ...parameters: Parameters
) => queryOptions({ queryKey: [...name.split("/"), ...parameters], queryFn: () => read((sql) => select(sql, ...parameters)) });

/** A query on one person's journal. Its name starts with its topic, as in "visits/perYear". */
export function personalQueryOptions<Result, Parameters extends unknown[]>(
  name: `${PersonalTopic | "once"}/${string}`,
  select: (sql: Sql, personId: PersonId, ...parameters: Parameters) => Promise<Result>,
  personId: PersonId,
  ...parameters: Parameters
) {
  const [topic, query] = name.split("/");
  return queryOptions({
    queryKey: [topic, personId, query, ...parameters],
    queryFn: () => read((sql) => select(sql, personId, ...parameters)),
  });
}

/** For `placeholderData`: shows the last result while the next is read, unless it was someone else's. */
export const keepPreviousDataOf =
  (personId: PersonId) =>
  <Data>(data: Data | undefined, query?: { queryKey: QueryKey }) =>
    query?.queryKey[1] === personId ? data : undefined;

function isOutdatedBy(change: Change, [topic, owner]: QueryKey) {
  const kinds: Change["kind"][] = OUTDATED_BY[topic as Topic] ?? [];
  const isOthers = "personIds" in change && PERSONAL_TOPICS.some((one) => one === topic) && !change.personIds.some((id) => id === owner);
  return kinds.includes(change.kind) && !isOthers;
}

export const refreshAfter = (change: Change) =>
  appQueryClient.invalidateQueries({ predicate: ({ queryKey }) => isOutdatedBy(change, queryKey) });

/** For when no earlier result may be shown, not even until the next arrives. */
export const forgetReads = () => Object.keys(OUTDATED_BY).forEach((topic) => appQueryClient.removeQueries({ queryKey: [topic] }));

const OUTDATED: QueryFilters = {
  type: "active",
  fetchStatus: "idle",
  predicate: ({ state }) => state.isInvalidated || state.status === "pending",
};

/** Whether a write outdated something of the chosen tab's while it was hidden. */
export const hasOutdated = () => appQueryClient.getQueryCache().findAll(OUTDATED).length > 0;

const waitForDelivery = () => new Promise<void>(notifyManager.schedule);

/** Resolves once the screens have the results. */
export const refreshOutdated = () => appQueryClient.refetchQueries(OUTDATED).then(waitForDelivery);

const REFRESHING: QueryFilters = {
  fetchStatus: "fetching",
  predicate: ({ queryKey, state }) => state.isInvalidated && String(queryKey[0]) in OUTDATED_BY,
};

/** Joins the reads that the last write set off, and starts none. */
export const waitForRefresh = () => appQueryClient.refetchQueries(REFRESHING, { cancelRefetch: false }).then(waitForDelivery);
