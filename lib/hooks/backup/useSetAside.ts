import { t } from "@lingui/core/macro";
import { skipToken, useQuery } from "@tanstack/react-query";
import { countMissingVisits } from "@/db/backup/setAside";
import { read } from "@/db/connection";
import { listSetAside } from "@/device/files/rescueFiles";
import { mergeSnapshot } from "@/journal/merge";
import type { Snapshot } from "@/models/backup/snapshot";
import { appQueryClient } from "@/query/client";
import { showToast } from "@/stores/toastStore";
import { useWrite } from "../mutations/useWrite";
import { loadFileTools } from "./loadFileTools";

const LIST_KEY = ["setAside", "list"];

/** When each journal was set aside, the latest first. */
export const useSetAsideTimes = () =>
  useQuery({ queryKey: LIST_KEY, queryFn: async () => (await listSetAside()).sort((a, b) => b - a), throwOnError: false }).data ?? [];

async function bringBack(snapshot: Snapshot) {
  await mergeSnapshot(snapshot);
  showToast(t`That journal was brought back.`);
}

async function erase(setAsideAt: number) {
  await (await loadFileTools()).eraseSetAside(setAsideAt);
  await appQueryClient.invalidateQueries({ queryKey: LIST_KEY });
  showToast(t`That journal was erased.`);
}

export function useSetAside(setAsideAt: number) {
  const { data: snapshot } = useQuery({
    queryKey: ["setAside", setAsideAt],
    queryFn: async () => (await (await loadFileTools()).findRescue(setAsideAt))?.snapshot ?? null,
  });
  const ids = snapshot?.visits.map(({ id }) => id);
  const { data: missing } = useQuery({
    queryKey: ["summary", "setAside", setAsideAt],
    queryFn: ids ? () => read((sql) => countMissingVisits(sql, ids)) : skipToken,
  });
  return {
    snapshot,
    missing,
    bringingBack: useWrite(bringBack, t`That journal was not brought back.`),
    erasing: useWrite(erase, t`That journal was not erased.`),
  };
}
