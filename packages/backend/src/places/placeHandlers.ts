import type { Place } from "@thonder/domain";
import {
  applyLiveCounts,
  findNearbyPlaces,
  resolvePlace,
  reverseGeocode,
  searchPlaces,
} from "@thonder/transit";

import type { EndpointHandlers } from "../http/endpointHandler";
import type { LiveQueryDependencies } from "../realtime/overlayProvider";

export function createPlaceHandlers({
  dataset,
  getOverlay,
}: LiveQueryDependencies): EndpointHandlers<
  "places" | "findNearbyPlaces" | "reverseGeocode" | "resolvePlace"
> {
  const { stamp } = dataset;

  /** Only a bike station has live data, so any other answer does not wait for the feeds. */
  async function addLiveData(place: Place, nowMs: number): Promise<Place> {
    return place.kind === "bikeStation" ? applyLiveCounts(place, await getOverlay(nowMs)) : place;
  }

  return {
    async places({ q: text, lat, lon, scope }, { nowMs }) {
      const position = lat === undefined || lon === undefined ? undefined : { lat, lon };
      const places = searchPlaces(dataset, { text, position, scope });
      return {
        places: await Promise.all(places.map((place) => addLiveData(place, nowMs))),
        ...stamp,
      };
    },
    findNearbyPlaces: (request) => ({ places: findNearbyPlaces(dataset, request), ...stamp }),
    reverseGeocode: (position) => ({ place: reverseGeocode(dataset, position), ...stamp }),
    async resolvePlace(request, { nowMs }) {
      const place = resolvePlace(dataset, request.place);
      return { place: place && (await addLiveData(place, nowMs)), ...stamp };
    },
  };
}
