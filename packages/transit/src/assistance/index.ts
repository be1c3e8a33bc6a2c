export * from "./findFallbacks";
export * from "./findLastJourney";
export * from "./refreshRides";
export * from "./resolveItinerary";
