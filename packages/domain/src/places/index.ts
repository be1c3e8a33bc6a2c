export * from "./place";
export * from "./placeEndpoints";
