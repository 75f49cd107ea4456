import { useQuery } from "@tanstack/react-query";
import { selectStandings } from "@/db/achievements";
import { unannounced } from "@/models/achievements/status";
import { readOf } from "@/query/topics";

const standingsRead = readOf("standings", selectStandings);

export const useStandings = () => useQuery(standingsRead).data;

/** Used above the screens, where there is no error page to show. */
export const useUnannounced = () => useQuery({ ...standingsRead, select: unannounced, throwOnError: false }).data;
