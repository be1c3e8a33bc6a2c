export * from "./baseSourceSchema";
export * from "./limits";
export * from "./sourceFile";
export type * from "./progress";
export * from "./withSourceFile";
