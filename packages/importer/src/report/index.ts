export * from "./BuildReport";
export * from "./ImportError";
export * from "./formatReport";
