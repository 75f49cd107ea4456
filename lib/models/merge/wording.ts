import { t } from "@lingui/core/macro";
import { formatDate } from "../calendar";
import { describeNames, readNames } from "../names/names";
import { CATEGORY_NAMES, type OwnCategory } from "../places/place";
import { describeTimeServed } from "../visits/timeServed";
import { byOrdinance, nameOrdinances } from "../visits/ordinances";
import type { Value } from "./history";
import type { VisitField } from "./mergeVisit";

export function getFieldName(field: string) {
  const names: Record<string, string> = {
    placeId: t`Place`,
    date: t`Date`,
    title: t`Title`,
    starred: t`Star`,
    ...byOrdinance(nameOrdinances),
    minutesServed: t`Hours served`,
    notes: t`Notes`,
    names: t`Names`,
    photo: t`Photo`,
    name: t`Name`,
    category: t`Kind of place`,
  } satisfies Record<VisitField | "name" | "category", string>;
  return names[field] ?? field;
}

export function formatFieldValue(field: string, value: Value, namePlace: (placeId: string) => string) {
  if (field === "placeId") return namePlace(String(value));
  if (field === "names") return describeNames(readNames(String(value))) || t`Nothing`;
  if (field === "date") return formatDate(String(value));
  if (field === "starred") return value ? t({ message: "Starred", context: "said of one visit" }) : t`Not starred`;
  if (field === "category") return t(CATEGORY_NAMES[value as OwnCategory].one);
  return (field === "minutesServed" ? describeTimeServed(Number(value)) : String(value ?? "").trim()) || t`Nothing`;
}
