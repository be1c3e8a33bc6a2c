export * from "./api";
export * from "./geo";
export * from "./live";
export * from "./network";
export * from "./places";
export * from "./planning";
export * from "./tickets";
export * from "./time";
