import { plural, t } from "@lingui/core/macro";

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
export function describeTimeServed(total: number) {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (hours > 0 && minutes > 0)
    return t`${plural(hours, { one: "# hour", other: "# hours" })} ${plural(minutes, { one: "# minute", other: "# minutes" })} served`;
  if (minutes > 0) return plural(minutes, { one: "# minute served", other: "# minutes served" });
  return hours > 0 ? formatHoursServed(hours) : "";
}

export const formatHoursServed = (count: number) => plural(count, { one: "# hour served", other: "# hours served" });
