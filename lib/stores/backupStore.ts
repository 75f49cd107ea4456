import { z } from "zod";
import { savedStore } from "./savedStore";

/** Empty means never, and sorts before every moment. */
const moment = z.iso.datetime().catch("");

export const useBackupStore = savedStore(
  "backup",
  z.object({
    lastBackupAt: moment,
    reminderDismissedAt: moment,
    changedAtDismissal: z.number().catch(0),
  })
);
