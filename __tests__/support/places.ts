import catalogue from "../../assets/data/catalogue.json";

export const bundledPlaces = catalogue.places;
export const placesIn = (category) => bundledPlaces.filter((place) => place.category === category);
export const placeNamed = (name) => bundledPlaces.find((place) => place.name === name);

export const MANTI = placeNamed("Manti Utah Temple");
export const LOGAN = placeNamed("Logan Utah Temple");
/** About 2.6 km south of the Manti temple, and near no other place. */
export const HOME = { lat: 39.25, lon: -111.64 };
