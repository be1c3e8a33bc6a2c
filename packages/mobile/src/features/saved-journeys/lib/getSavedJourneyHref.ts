export function getSavedJourneyHref(id: string): `/itinerary?${string}` {
  return `/itinerary?saved=${encodeURIComponent(id)}`;
}
