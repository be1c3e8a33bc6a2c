export * from "./findMinimum";
export * from "./getOrInsertComputed";
export * from "./groupBy";
