import { findNearbyPlaces, resolvePlace, reverseGeocode, searchPlaces } from "@thonder/transit";

import type { EndpointHandlers } from "../http/endpointHandler";
import type { LiveQueryDependencies } from "../realtime/overlayProvider";

export function createPlaceHandlers({
  dataset,
  getOverlay,
}: LiveQueryDependencies): EndpointHandlers<
  "places" | "findNearbyPlaces" | "reverseGeocode" | "resolvePlace"
> {
  const { stamp } = dataset;
  return {
    async places({ q: text, lat, lon, scope }, { nowMs }) {
      const position = lat === undefined || lon === undefined ? undefined : { lat, lon };
      return {
        places: searchPlaces(dataset, { text, position, scope }, await getOverlay(nowMs)),
        ...stamp,
      };
    },
    findNearbyPlaces: (request) => ({ places: findNearbyPlaces(dataset, request), ...stamp }),
    reverseGeocode: (position) => ({ place: reverseGeocode(dataset, position), ...stamp }),
    resolvePlace: async ({ place }, { nowMs }) => ({
      place: resolvePlace(dataset, place, await getOverlay(nowMs)),
      ...stamp,
    }),
  };
}
