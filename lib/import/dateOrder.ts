// Whether a file's dates put the day or the month first.
import type { VisitDate } from "@/models/calendar";

export const DATE_ORDERS = ["dmy", "mdy"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A written date if the day comes first, and if the month does. Null where that gives no real date. */
export type DateReadings = Record<DateOrder, VisitDate | null>;

export type WrittenDate = DateReadings & { written: string };

/** A person can mistype a date, so one date alone decides no more than this many others. */
const MOST_DECIDED_BY_ONE = 2;

const isAmbiguous = ({ dmy, mdy }: DateReadings) => dmy !== null && mdy !== null && dmy !== mdy;

/** A date that is real in one order only is read in that one. */
export const chooseDate = (readings: DateReadings, order: DateOrder | null) => (order && readings[order]) ?? readings.dmy ?? readings.mdy;

/** Equal dates must be one object. */
export function settleOrder(dates: WrittenDate[], typed: boolean, answer?: DateOrder) {
  const ambiguous = dates.filter(isAmbiguous);
  const proofs = [...new Set(dates)].filter(({ dmy, mdy }) => (dmy === null) !== (mdy === null));
  const [first = null, second] = DATE_ORDERS.filter((order) => proofs.some((date) => date[order]));
  const proven = second ? null : first;
  const restsOnOne = typed && proofs.length === 1 && ambiguous.length > MOST_DECIDED_BY_ONE;
  const order = answer ?? (restsOnOne ? null : proven);
  return {
    proven,
    /** Null if it is unsettled, or makes no difference. */
    order,
    /** A date that could be either, while the order is unsettled. */
    question: order ? undefined : ambiguous[0],
    /** A date that shows the order. */
    example: ambiguous[0] ?? proofs[0],
    /** The dates that are real only in the other order. */
    exceptions: order ? proofs.filter((date) => !date[order]) : [],
  };
}
