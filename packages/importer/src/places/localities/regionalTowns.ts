import type { Position } from "@thonder/domain";

import type { PlaceRecord } from "../../network/placeRecord";

const DERRY_PATTERN =
  /^(?:(?:london)?derry(?: city)?|derry ?[~/-] ?londonderry|londonderry ?[~/-] ?derry)$/i;
/** About 2 km. */
const SERVED_RADIUS_DEGREES = 0.025;

/** Towns that cross-border services reach and that Northern Ireland's gazetteers omit. */
const CROSS_BORDER_TOWNS: [name: string, type: string, lat: number, lon: number][] = [
  ["Dublin", "capital", 53.3498, -6.2603],
  ["Ardee", "town", 53.8597, -6.5406],
  ["Ballybofey", "town", 54.7997, -7.7794],
  ["Ballyshannon", "town", 54.5031, -8.1892],
  ["Buncrana", "town", 55.1364, -7.4536],
  ["Bundoran", "town", 54.4778, -8.2806],
  ["Cavan", "town", 53.9908, -7.3606],
  ["Clones", "village", 54.1792, -7.2311],
  ["Donegal", "town", 54.6538, -8.1096],
  ["Drogheda", "town", 53.7147, -6.3503],
  ["Dundalk", "town", 54.0037, -6.4022],
  ["Letterkenny", "town", 54.9503, -7.7358],
  ["Monaghan", "town", 54.2492, -6.9683],
  ["Sligo", "town", 54.2716, -8.4756],
];

/** Returns "Derry~Londonderry" for any name of that city, and any other name unchanged. */
export function toOfficialTownName(name: string): string {
  return DERRY_PATTERN.test(name) ? "Derry~Londonderry" : name;
}

/** Returns the cross-border towns that have one of `stops`. */
export function listServedCrossBorderTowns(stops: readonly Position[]): PlaceRecord[] {
  return CROSS_BORDER_TOWNS.map(([name, type, lat, lon]): PlaceRecord => ({
    id: `cross-border:${name.toLowerCase()}`,
    kind: "locality",
    name,
    type,
    lat,
    lon,
  })).filter((town) =>
    stops.some(
      (stop) =>
        Math.abs(stop.lat - town.lat) <= SERVED_RADIUS_DEGREES &&
        Math.abs(stop.lon - town.lon) <= SERVED_RADIUS_DEGREES,
    ),
  );
}
