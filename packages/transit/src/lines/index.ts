export * from "./lineCatalogue";
export * from "./searchLines";
export * from "./suggestLines";
