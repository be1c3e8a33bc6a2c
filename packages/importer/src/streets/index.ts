export * from "./addMissingShapes";
export * from "./buildFootpaths";
export * from "./buildStreetMap";
export * from "./compileStreets";
export * from "./StreetWayTable";
