import { z } from "zod";
import { outingsSchema } from "@/models/reminders/outings";
import { savedStore } from "./savedStore";

export const useOutingStore = savedStore(
  "outings",
  outingsSchema.extend({
    /** Where the watched regions were chosen from, and what they were, so that an unchanged set is not registered again. */
    watch: z.object({ lat: z.number(), lon: z.number(), regions: z.string() }).nullable().catch(null),
    /** The last reminder that was tapped. The system can replay a tap. */
    opened: z.string().nullable().catch(null),
  })
);
