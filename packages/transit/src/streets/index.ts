export { type StopDistance, StopSpatialIndex } from "./StopSpatialIndex";
export * from "./streetMode";
export * from "./streetQueries";
export * from "./streetSections";
