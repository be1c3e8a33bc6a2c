export * from "./buildFootpaths";
export * from "./compileStreets";
