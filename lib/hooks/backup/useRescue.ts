import { plural, t } from "@lingui/core/macro";
import { useQuery } from "@tanstack/react-query";
import type { Snapshot } from "@/models/backup/snapshot";
import { appQueryClient } from "@/query/client";
import { showToast } from "@/stores/toastStore";
import { useTroubleStore } from "@/stores/troubleStore";
import { useWrite } from "../mutations/useWrite";
import { loadFileTools } from "./loadFileTools";

async function rebuild(snapshot: Snapshot | null) {
  await (await loadFileTools()).rebuildJournal(snapshot);
  appQueryClient.removeQueries({ type: "inactive" });
  appQueryClient.setQueryData(["startup"], true);
  useTroubleStore.setState({ trouble: null });
  if (!snapshot) return;
  const count = snapshot.visits.length;
  showToast(plural(count, { one: "Your journal was rebuilt, with # visit.", other: "Your journal was rebuilt, with # visits." }));
}

export function useRescue() {
  const { data: found } = useQuery({ queryKey: ["rescue"], queryFn: async () => (await loadFileTools()).findRescue(), gcTime: 0 });
  return { found, rebuilding: useWrite(rebuild, t`The journal was not rebuilt.`) };
}
