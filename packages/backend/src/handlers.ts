// The part of the backend that imports no Firebase module.
export * from "./clock/clock";
export * from "./dataset/openDatasetFile";
export * from "./http/createRequestListener";
export type * from "./http/endpointHandler";
export * from "./http/invokeHandler";
