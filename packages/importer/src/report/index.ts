export * from "./BuildReport";
export * from "./ImportError";
