import { type Itinerary, listItineraryTags } from "@thonder/domain";

import { strings } from "../strings";

export function listTagLabels({
  itinerary,
  itineraries,
}: {
  itinerary: Itinerary;
  itineraries: Itinerary[];
}): string[] {
  return listItineraryTags(itinerary, itineraries).map((tag) => strings.tags[tag]);
}
