export * from "./apiError";
export * from "./endpointDefinition";
export * from "./endpoints";
export * from "./formatSchemaError";
export * from "./buildEndpointRequest";
