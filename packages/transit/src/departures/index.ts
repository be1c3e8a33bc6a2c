export * from "./getDepartureBoard";
export * from "./getTrip";
