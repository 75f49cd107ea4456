import { listTranslationFaults } from "../scripts/translationFaults";

const IN_CODE = { a: { message: "{count, plural, one {# visit} other {# visits}} to {place}" } };

test.each([
  ["{place}: {count, plural, one {# visita} other {# visitas}}", null],
  [" ", "is not translated"],
  ["{count, plural, one {# visita} other {# visitas}}", "leaves out {place}"],
  ["{lugar}: {count} visitas", "has the unknown placeholder {lugar}"],
  ["{place}: {count, plural, uno {# visita} other {# visitas}}", "cannot be read"],
])("the translation “%s”: %s", (translation, fault) => {
  expect(listTranslationFaults(IN_CODE, { a: { translation } })).toEqual(fault ? [expect.stringContaining(fault)] : []);
});
