import { useState } from "react";
import type { Period } from "@/models/calendar";

/** A choice that is forgotten once it is no longer an option. With no choice it is `usual`, which may itself change, as at New Year. */
export function useChosenPeriod(options: Period[], usual: Period) {
  const [chosen, setChosen] = useState<Period | null>(null);
  if (chosen !== null && !options.includes(chosen)) setChosen(null);
  return [chosen ?? usual, (period: Period) => setChosen(period === usual ? null : period)] as const;
}
