export const formatCount = (count: number) => String(Math.round(count)).replace(/\B(?=(\d{3})+$)/g, ",");

export const pluralize = (count: number, noun: string) => `${formatCount(count)} ${noun}${count === 1 ? "" : "s"}`;

/** "A, B and C". */
export const formatList = (items: string[]) => [items.slice(0, -1).join(", "), items.at(-1)].filter(Boolean).join(" and ");

export function ordinal(count: number) {
  const isTeen = Math.floor(count / 10) % 10 === 1;
  return `${formatCount(count)}${(!isTeen && ["th", "st", "nd", "rd"][count % 10]) || "th"}`;
}

/** A whole number as a person types it, or NaN. NFKC turns the full-width digits of Asian keyboards into plain ones. */
export function readWholeNumber(typed: string) {
  const digits = typed.normalize("NFKC").trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}
