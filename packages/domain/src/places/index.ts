export * from "./createPositionPlace";
export * from "./place";
export * from "./placeEndpoints";
