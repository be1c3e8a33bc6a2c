export * from "./baseSourceSchema";
export * from "./limits";
export * from "./sourceFile";
