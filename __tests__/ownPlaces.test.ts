import { guessOwnCategory } from "@/models/places/ownPlaces";

test.each([
  ["Zarahemla Iowa Temple", "temple"],
  ["Templo de Zarahemla", "temple"],
  ["Zarahemla Temple Visitors’ Centre", "visitors_center"],
  ["Centro de visitantes del Templo de Zarahemla", "visitors_center"],
  ["Zarahemla Temple Site", "historic"],
  ["Sítio histórico de Zarahemla", "historic"],
  ["Templeton chapel", "other"],
  ["", "other"],
])("a new place named “%s” starts as %s", (name, category) => expect(guessOwnCategory(name)).toBe(category));
