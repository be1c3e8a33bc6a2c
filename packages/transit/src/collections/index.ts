export * from "./findMinimum";
export * from "./groupBy";
