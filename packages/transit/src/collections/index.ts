export * from "./findMinimum";
