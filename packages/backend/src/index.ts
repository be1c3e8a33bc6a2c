export * from "./createFunctions";
export * from "./handlers";
