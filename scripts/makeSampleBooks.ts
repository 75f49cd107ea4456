// Makes books of the made-up journals, to look at, in .build/books.
import "./expandMacros";
import { mkdirSync, writeFileSync } from "node:fs";
import { makeBook } from "@/book/makeBook";
import { getUsualOptions, type BookOptions } from "@/models/book/options";
import { WHOLE_JOURNAL } from "@/models/visits/visitList";
import { getPersonId } from "@/stores/peopleStore";
import { ignoreProgress } from "@/utils/progress";
import { fill } from "./bench/timedJournal";
import type { SampleVisit } from "./sampleJournal";
import { tellFiftyYears, tellFirstYear } from "./sampleStories";

async function make(name: string, visits: SampleVisit[], options: Partial<BookOptions> = {}) {
  await fill(visits);
  const { file } = await makeBook(getPersonId(), { selection: WHOLE_JOURNAL }, { ...getUsualOptions("US"), ...options }, ignoreProgress);
  writeFileSync(`.build/books/${name}.pdf`, await file.read(0, file.size));
}

async function main() {
  mkdirSync(".build/books", { recursive: true });
  await make("fifty-years", tellFiftyYears(), { dedication: "For our grandchildren, and theirs." });
  await make("fifty-years-large", tellFiftyYears(), { printSize: "large", paper: "a4" });
  await make("first-year", tellFirstYear());
}

void main();
