export function buildTranslation(text: string) {
  return { translation: [{ text }] };
}

/** Returns a GTFS-Realtime entity; by default an alert for route `8A`. */
export function buildFeedAlert(id: string, fields = {}) {
  return {
    id,
    alert: { informedEntity: [{ routeId: "8A" }], headerText: buildTranslation(id), ...fields },
  };
}
