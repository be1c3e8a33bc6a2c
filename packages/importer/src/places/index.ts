export { compilePlaces } from "./compilePlaces";
export { refineNetwork } from "./refineNetwork";
export { placesSourceSchema } from "./sources/placesSourceSchema";
export { readPlaces } from "./sources/readPlaces";
