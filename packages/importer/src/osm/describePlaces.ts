import type { PlaceRecord } from "../network/placeRecord";
import { hasAccess, hasTagValue } from "./accessTags";
import type { OsmTags } from "./osmElements";

export type PlaceDescription = Pick<PlaceRecord, "kind" | "name" | "type" | "capacity">;

const LOCALITY_TYPES = ["city", "town", "village", "hamlet", "suburb", "quarter", "neighbourhood"];
/** In order of precedence: the first that an element has gives its type. */
const POI_KEYS = [
  "amenity",
  "shop",
  "tourism",
  "leisure",
  "healthcare",
  "office",
  "craft",
  "historic",
];
/** Keys of which only some values are destinations. */
const POI_VALUES = {
  aeroway: ["aerodrome", "terminal"],
  landuse: ["retail", "commercial", "industrial", "cemetery"],
  natural: ["beach", "peak"],
  place: ["square"],
};
/** Street furniture, and places that the timetable or a bike station source supplies. */
const IGNORED_POI_TYPES = new Set([
  "atm",
  "bench",
  "bicycle_parking",
  "bicycle_rental",
  "bus_station",
  "charging_station",
  "information",
  "parking_entrance",
  "post_box",
  "shelter",
  "telephone",
  "train_station",
  "vending_machine",
]);
const UNNAMED_SITE_NAME = "Park and Ride";

function findPoiType(tags: OsmTags): string | undefined {
  const key =
    POI_KEYS.find((poiKey) => tags.has(poiKey)) ??
    Object.entries(POI_VALUES).find(([poiKey, values]) =>
      hasTagValue(tags, poiKey, ...values),
    )?.[0] ??
    "building";
  const type = tags.get(key) === "yes" ? key : tags.get(key);
  return type !== undefined && IGNORED_POI_TYPES.has(type) ? undefined : type;
}

function describeDestination(tags: OsmTags): PlaceDescription | null {
  const name = tags.get("name")?.trim();
  if (
    tags.get("amenity") === "parking" &&
    (tags.get("park_ride") ?? "no") !== "no" &&
    hasAccess(tags, "car", true)
  ) {
    const capacity = Number(tags.get("capacity"));
    return {
      kind: "parkAndRide",
      name: name || UNNAMED_SITE_NAME,
      capacity: Number.isInteger(capacity) && capacity > 0 ? capacity : undefined,
    };
  }
  if (!name) return null;
  if (hasTagValue(tags, "place", ...LOCALITY_TYPES))
    return { kind: "locality", name, type: tags.get("place") };
  const type = findPoiType(tags);
  return type === undefined ? null : { kind: "poi", name, type };
}

/** Returns what a traveller could search for in an element: a destination, an address, or both. */
export function describePlaces(tags: OsmTags): PlaceDescription[] {
  const destination = describeDestination(tags);
  const descriptions = destination === null ? [] : [destination];
  const houseNumber = tags.get("addr:housenumber")?.trim();
  const street = (tags.get("addr:street") ?? tags.get("addr:place"))?.trim();
  if (houseNumber && street) descriptions.push({ kind: "house", name: `${houseNumber} ${street}` });
  return descriptions;
}
