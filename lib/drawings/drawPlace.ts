import { isUnbuilt, type Place } from "@/models/places/place";
import { memoize } from "@/utils/memoize";
import type { Drawing, Format, Light } from "./drawing";
import { mixPaints, SKIES } from "./paints";
import { flatten, measure, type Figure } from "./patches";
import { drawGarden, HEAVENS, QUIET, SETTINGS, WOODLAND } from "./settings";
import { SITES } from "./sites";
import { drawPlainTemple, GENERAL_FORMS } from "./temples/generalForms";
import { LANDMARK_FORMS } from "./temples/landmarkForms";
import { PIONEER_FORMS } from "./temples/pioneerForms";
import { ORIGIN, toPaths } from "./toPaths";

export const FORMS = { ...GENERAL_FORMS, ...PIONEER_FORMS, ...LANDMARK_FORMS };

const SOBER_SITES = ["jail", "cemetery", "monument"];

/** A feed may name anything. */
const lookUp = <Value>(table: Record<string, Value>, name: string) => (Object.keys(table).includes(name) ? table[name] : undefined);

const FRAMES = { wide: { x: 0, y: 0, width: 200, height: 100 }, square: { x: 50, y: 0, width: 100, height: 100 } };

/** How far a building may reach from the middle of its foot. */
const ROOM = { up: 80, across: { wide: 56, square: 44 } };

/** A third of a point in a list. */
const THUMBNAIL_SLACK = 0.5;

const drawScene = memoize((site: string, form: string, stone: string, settingName: string, light: Light, format: Format): Drawing => {
  const shape = format === "wide" ? "wide" : "square";
  const setting = SOBER_SITES.includes(site) ? QUIET : (lookUp(SETTINGS, settingName) ?? WOODLAND);
  const listSeen = (figure: Figure) =>
    flatten(figure).filter((one) => {
      const { left, right } = measure([one]);
      return !(one.isFine && format === "thumbnail") && Math.max(left, -right) < FRAMES[shape].width / 2;
    });

  function drawTemple() {
    const patches = listSeen((lookUp(FORMS, form) ?? drawPlainTemple)());
    const { left, right, top } = measure(patches.filter(({ paint }) => !["lawn", "lawnShade", "path", "water"].includes(paint)));
    const scale = Math.min(ROOM.up / top, ROOM.across[shape] / Math.max(-left, right));
    return toPaths(patches, scale, format === "thumbnail" ? THUMBNAIL_SLACK : 0);
  }

  const paths = [
    ...toPaths(listSeen([setting === QUIET ? [] : HEAVENS[light](), setting.land(), site ? [] : drawGarden()])),
    ...(site ? (lookUp(SITES, site) ?? SITES.landscape ?? []) : drawTemple()),
    ...(format === "thumbnail" ? [] : toPaths(listSeen(setting.plants()))),
  ];
  const colours = mixPaints(stone, light);
  const [zenith = "", horizon = ""] = SKIES[setting.sky][light];
  const sky = { path: "M0 0H200V100H0Z", fill: { top: { y: 0, colour: zenith }, bottom: { y: ORIGIN.y - 8, colour: horizon } } };
  return { frame: FRAMES[shape], shapes: [sky, ...paths.map(([paint, path]) => ({ path, fill: colours[paint] }))] };
});

/** Empty for a temple that has a shape to draw. */
function getSite(place: Place) {
  if (place.category === "temple") return isUnbuilt(place) && !place.form ? place.status : "";
  const kind = place.own ? null : place.kind;
  if (!place.own && place.form) return "";
  return place.category === "visitors_center" && (kind ?? "museum") === "museum" ? place.category : (kind ?? "landscape");
}

export function drawPlace(place: Place, light: Light, format: Format) {
  const { form, stone, setting } = place.own ? { form: null, stone: null, setting: null } : place;
  return drawScene(getSite(place), form ?? "", stone ?? "", setting ?? "", light, format);
}
