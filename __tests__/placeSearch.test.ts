import { keyPlaces } from "@/models/places/placeList";
import { searchPlaces } from "@/models/places/placeSearch";
import { bundledPlaces } from "./support/places";

const places = keyPlaces(bundledPlaces);

// Model-labelled: what someone might type, then how the right place's name starts.
const TYPED = `
  salt lake=Salt Lake Temple; slc=Salt Lake Temple; slc temple=Salt Lake Temple; salt lake city temple=Salt Lake Temple; nauvoo=Nauvoo Illinois
  st george=St. George Utah; swiss temple=Bern; haun's mill=Hawn; provo temple=Provo Utah; calgary ab=Calgary; provo city center=Provo City
  timp=Mount Timpanogos; mt timp=Mount Timpanogos; oquirrh=Oquirrh; oquirh=Oquirrh; jordan river=Jordan River Utah; la temple=Los Angeles California
  dc temple=Washington D.C. Temple; washington dc=Washington D.C. Temple; nyc=Manhattan; new york=Manhattan; vegas=Las Vegas; philly=Philadelphia
  hawaii temple=Laie Hawaii Temple; laie=Laie Hawaii Temple; mesa=Mesa Arizona Temple; arizona temple=Mesa Arizona Temple; gila valley=The Gila
  idaho falls=Idaho Falls Idaho Temple; rexburg=Rexburg; cardston=Cardston; alberta temple=Cardston; london=London England Temple; preston=Preston England Temple
  rome=Rome Italy Temple; paris=Paris France Temple; the hague=The Hague; kiev=Kyiv; mexico city=Mexico City Mexico Temple; sao paulo=São Paulo Brazil Temple
  rio=Rio de Janeiro; lima=Lima Peru Temple; templo de lima=Lima Peru Temple; buenos aires=Buenos Aires Argentina; guatemala city=Guatemala City Guatemala
  tokyo=Tokyo; hong kong=Hong Kong; manila=Manila; new zealand temple=Hamilton; tonga=Nuku; nukualofa=Nuku; joburg=Johannesburg; accra=Accra
  palmyra=Palmyra New York Temple; winter quarters=Winter Quarters Nebraska; kirtland=Kirtland Temple; kansas city=Kansas City; st louis=St. Louis
  st paul=St. Paul; ft collins=Fort Collins; fort lauderdale=Fort Lauderdale; san diego=San Diego California; oakland=Oakland California Temple
  portland or=Portland Oregon; vancouver bc=Vancouver British; newport=Newport Beach; bountifull=Bountiful; tuscon=Tucson; albequerque=Albuquerque
  pheonix=Phoenix; saltlake=Salt Lake Temple; mormon temple boise=Boise; lds temple in denver=Denver; saratoga=Saratoga; red cliffs=Red Cliffs
  old provo temple=Provo Utah; orlando fla=Orlando; stgeorge=St. George Utah; tri-cities temple=Columbia River; beautiful payson=Payson
  brigham city=Brigham City Utah Temple; cedar city=Cedar City Utah Temple; logan=Logan Utah Temple; ogden=Ogden Utah Temple; chorley=Preston England Temple; omaha=Winter Quarters Nebraska`;

test("names as people type them put the right place first", () => {
  const cases = TYPED.trim()
    .split(/[;\n]\s*/)
    .map((pair) => pair.split("="));
  const firstFor = (typed) => searchPlaces(places, typed)[0]?.name;
  expect(cases.flatMap(([typed, start]) => (firstFor(typed)?.startsWith(start) ? [] : `${typed}: ${firstFor(typed)}`))).toEqual([]);
});

test("every place comes first for its own name", () => {
  expect(places.filter((place) => searchPlaces(places, place.name)[0] !== place).map(({ name }) => name)).toEqual([]);
});

test("plurals and filler words find a state's temples, dedicated before announced", () => {
  const inUtah = places.filter(({ category, region }) => category === "temple" && region === "Utah");
  const found = searchPlaces(places, "temples in utah").slice(0, inUtah.length);
  expect(new Set(found)).toEqual(new Set(inUtah));
  expect(found.findLastIndex(({ status }) => status === "operating")).toBeLessThan(found.findIndex(({ status }) => status === "announced"));
});
