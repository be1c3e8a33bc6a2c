export * from "./realtimeStatus";
