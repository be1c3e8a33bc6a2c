export * from "./findVehicles";
export * from "./interpolateRun";
export * from "./listRunsInService";
