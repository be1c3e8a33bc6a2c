export * from "./departure";
export * from "./liveEndpoints";
export * from "./realtimeStatus";
export * from "./staleness";
export * from "./trip";
export * from "./vehiclePosition";
