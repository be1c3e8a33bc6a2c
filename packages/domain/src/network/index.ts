export * from "./datasetStamp";
export * from "./line";
export * from "./networkEndpoints";
