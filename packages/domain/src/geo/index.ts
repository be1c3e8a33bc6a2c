export * from "./boundingBox";
export * from "./position";
export * from "./region";
