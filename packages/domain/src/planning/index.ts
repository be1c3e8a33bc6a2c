export * from "./co2";
export * from "./itinerary";
export * from "./planEndpoints";
export * from "./planRequest";
