export * from "./findJourneys";
export type * from "./journeyQuery";
export * from "./JourneySearch";
export { createStopFilter, getWalkSeconds } from "./transferTable";
