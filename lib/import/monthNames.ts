import { cs } from "date-fns/locale/cs";
import { da } from "date-fns/locale/da";
import { de } from "date-fns/locale/de";
import { deAT } from "date-fns/locale/de-AT";
import { el } from "date-fns/locale/el";
import { enUS } from "date-fns/locale/en-US";
import { es } from "date-fns/locale/es";
import { fi } from "date-fns/locale/fi";
import { fr } from "date-fns/locale/fr";
import { hu } from "date-fns/locale/hu";
import { id } from "date-fns/locale/id";
import { it } from "date-fns/locale/it";
import { nb } from "date-fns/locale/nb";
import { nl } from "date-fns/locale/nl";
import { pl } from "date-fns/locale/pl";
import { pt } from "date-fns/locale/pt";
import { ro } from "date-fns/locale/ro";
import { ru } from "date-fns/locale/ru";
import { sv } from "date-fns/locale/sv";
import { th } from "date-fns/locale/th";
import { uk } from "date-fns/locale/uk";
import { fold } from "@/models/search";

const LOCALES = [enUS, es, pt, fr, de, deAT, it, nl, da, nb, sv, fi, hu, pl, cs, ro, ru, uk, el, id, th];
const MONTH_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11] as const;

const namesOf = (width: "wide" | "abbreviated") =>
  new Map(
    LOCALES.flatMap(({ localize }) =>
      MONTH_INDEXES.flatMap((index) =>
        (["formatting", "standalone"] as const).map(
          (context) => [fold(localize.month(index, { width, context })).replaceAll(".", ""), index + 1] as const
        )
      )
    )
  );

const FULL_NAMES = namesOf("wide");
// With three forms that phones and Excel write and the library lacks.
const SHORT_NAMES = namesOf("abbreviated").set("setiembre", 9).set("mrz", 3).set("juill", 7);

/** The months that these words name, from 1 to 12. Short names count only without a full one, since "mar" is also a Tuesday. */
export function monthsAmong(words: string[]) {
  const full = words.flatMap((word) => FULL_NAMES.get(word) ?? []);
  return full.length > 0 ? full : words.flatMap((word) => SHORT_NAMES.get(word) ?? []).slice(-1);
}
