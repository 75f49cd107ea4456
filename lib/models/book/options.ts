import { plural, t } from "@lingui/core/macro";
import { lengthOfText } from "../visits/visit";
import type { VisitSelection } from "../visits/visitList";

export const PAPERS = ["letter", "a4"] as const;
export type Paper = (typeof PAPERS)[number];

export const PRINT_SIZES = ["ordinary", "large"] as const;
export type PrintSize = (typeof PRINT_SIZES)[number];

const LONGEST = { title: 100, dedication: 600 };

/** A book of these visits, or one visit as a page. */
export type BookScope = { selection: VisitSelection } | { visitId: string };

export interface BookOptions {
  title: string;
  dedication: string;
  paper: Paper;
  printSize: PrintSize;
}

/** As Unicode's CLDR lists them. */
const LETTER_REGIONS = ["BZ", "CA", "CL", "CO", "CR", "GT", "MX", "NI", "PA", "PH", "PR", "SV", "US", "VE"];

export const getUsualOptions = (region: string | null): BookOptions => ({
  title: t`Temple Journal`,
  dedication: "",
  paper: region && LETTER_REGIONS.includes(region) ? "letter" : "a4",
  printSize: "ordinary",
});

export function problemWithText(options: BookOptions, field: keyof typeof LONGEST) {
  const excess = lengthOfText(options[field]) - LONGEST[field];
  return excess > 0 ? plural(excess, { one: "This is # character too long.", other: "This is # characters too long." }) : undefined;
}

export const canBePrinted = (options: BookOptions) => !problemWithText(options, "title") && !problemWithText(options, "dedication");
