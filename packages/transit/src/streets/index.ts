export { describeStreetRoute, type StreetPath, toGeometry } from "./describeStreetRoute";
export {
  getTraversalMetres,
  listEdgePoints,
  listTraversalPoints,
  type StreetSnap,
} from "./edgeGeometry";
export * from "./getBoundsAround";
export { getOverlandDistanceMetres, getPathLengthMetres } from "./overlandPath";
export { type StopDistance, StopSpatialIndex } from "./StopSpatialIndex";
export { DETOUR_FACTOR, MAX_MOTOR_SPEED_KPH } from "./streetCosts";
export * from "./streetMode";
export * from "./streetQueries";
export * from "./StreetRouter";
export { StreetSearch } from "./StreetSearch";
export * from "./streetSections";
export { StreetSnapper } from "./StreetSnapper";
