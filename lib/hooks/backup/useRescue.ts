import { useQuery } from "@tanstack/react-query";
import type { Snapshot } from "@/models/backup/snapshot";
import { pluralize } from "@/models/wording";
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
  if (snapshot) showToast(`Your journal was rebuilt, with ${pluralize(snapshot.visits.length, "visit")}.`);
}

export function useRescue() {
  const { data: found } = useQuery({ queryKey: ["rescue"], queryFn: async () => (await loadFileTools()).findRescue(), gcTime: 0 });
  return { found, rebuilding: useWrite(rebuild, "The journal was not rebuilt.") };
}
