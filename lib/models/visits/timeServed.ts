import { pluralize } from "../wording";

/** Minutes, from hours as a person types them: 4, 4.5, 4,5 or 4:30. Nothing typed is 0, and anything else is NaN. */
export function readTimeServed(typed: string) {
  const text = typed
    .normalize("NFKC")
    .replace(/(\d)\s*(h|hrs?|hours?)\s*$/i, "$1")
    .trim();
  const clock = /^(\d*)[:h]([0-5]\d)(:00)?$/.exec(text);
  if (clock) return Number(clock[1]) * 60 + Number(clock[2]);
  return /^\d*([.,]\d*)?$/.test(text) ? Math.round(Number(text.replace(",", ".")) * 60) : NaN;
}

/** As `readTimeServed` reads it back. */
export function typeTimeServed(minutes: number) {
  if (minutes % 60 > 0) return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, "0")}`;
  return minutes > 0 ? String(minutes / 60) : "";
}

/** "4 hours 30 minutes served", or nothing for none. */
export function describeTimeServed(minutes: number) {
  const parts = [minutes >= 60 && pluralize(Math.floor(minutes / 60), "hour"), minutes % 60 > 0 && pluralize(minutes % 60, "minute")];
  return minutes > 0 ? `${parts.filter(Boolean).join(" ")} served` : "";
}
