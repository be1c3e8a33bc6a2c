export * from "./realtimeOverlay";
