export * from "./readOsm";
