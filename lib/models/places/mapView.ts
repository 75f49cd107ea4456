import type { Point } from "../geo";
import type { Place } from "./place";

export type Camera = Point & { zoom: number };

const NORTH_AMERICA: Camera = { lat: 25, lon: -98, zoom: 3 };

/** The other parts of the world, each about as wide as a phone shows at its zoom, with their regions' codes. */
const VIEWS: [Camera, regions: string][] = [
  [
    { lat: 15, lon: -76, zoom: 4 },
    "AG AI AW BB BL BQ BS BZ CR CU CW DM DO GD GP GT HN HT JM KN KY LC MF MQ MS NI PA PR SV SX TC TT VC VG VI",
  ],
  [{ lat: -18, lon: -60, zoom: 3 }, "419 AR BO BR CL CO EC FK GF GY PE PY SR UY VE"],
  [
    { lat: 49, lon: 10, zoom: 3 },
    "150 AD AL AT AX BA BE BG BY CH CY CZ DE DK EA EE ES FI FO FR GB GG GI GR HR HU IC IE IM IS IT JE LI LT LU LV MC MD ME MK MT NL NO PL PT RO RS RU SE SI SK SM UA VA XK",
  ],
  [{ lat: 10, lon: 0, zoom: 3 }, "BF BJ CI CM CV DZ EH GA GH GM GN GQ GW LR LY MA ML MR NE NG SL SN ST TD TG TN"],
  [{ lat: -12, lon: 31, zoom: 3 }, "AO BI BW CD CF CG DJ ER ET KE KM LS MG MU MW MZ NA RE RW SC SD SO SS SZ TZ UG YT ZA ZM ZW"],
  [{ lat: 25, lon: 60, zoom: 3 }, "AE AF AM AZ BH EG GE IL IN IQ IR JO KG KW KZ LB LK MV NP OM PK PS QA SA SY TJ TM TR UZ YE"],
  [{ lat: 22, lon: 118, zoom: 3 }, "BD BN BT CN GU HK ID JP KH KP KR LA MM MN MO MP MY PH PW SG TH TL TW VN"],
  [{ lat: -25, lon: 140, zoom: 3 }, "AU FM PG SB"],
  [{ lat: -22, lon: 175, zoom: 3 }, "FJ KI MH NC NF NR NZ TV VU"],
  [{ lat: -17, lon: -162, zoom: 3 }, "AS CK NU PF TK TO WF WS"],
];

const AROUND_TEMPLE_ZOOM = 6;

/** Where the map first opens: on one's own temple, or else on the phone's part of the world. */
export function getOpeningCamera(temple: Place | undefined, region: string | null): Camera {
  if (temple && !temple.own) return { lat: temple.lat, lon: temple.lon, zoom: AROUND_TEMPLE_ZOOM };
  return VIEWS.find(([, regions]) => regions.split(" ").includes(region ?? ""))?.[0] ?? NORTH_AMERICA;
}

const NEARBY_ZOOM = 9;

/** Centres on a point, close enough to see what is nearby, and never zooms out. */
export const cameraOn = ({ lat, lon }: Point, current: Camera): Camera => ({ lat, lon, zoom: Math.max(current.zoom, NEARBY_ZOOM) });
