import { useEffect, useState } from "react";
import { runIgnoringErrors } from "@/utils/runIgnoringErrors";
import { readPlacesAhead } from "./places/usePlaces";
import { readVisitsAhead } from "./visits/useVisitList";

/** The tabs whose first reads are done. They are drawn, one at a time, while the user still looks at Summary. */
export function usePreparedTabs() {
  const [prepared, setPrepared] = useState<string[]>([]);
  useEffect(() => {
    void runIgnoringErrors(async () => {
      await readPlacesAhead();
      setPrepared(["places"]);
      await readVisitsAhead();
      setPrepared(["places", "visits"]);
    });
  }, []);
  return prepared;
}
