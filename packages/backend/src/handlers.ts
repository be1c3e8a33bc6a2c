// The part of the backend that imports no Firebase module.
export type { PushRecipient, PushResult, PushSender } from "./alerts/pushSender";
export * from "./clock/clock";
export * from "./dataset/openDatasetFile";
export * from "./departures/departureHandlers";
export * from "./http/createRequestListener";
export type * from "./http/endpointHandler";
export * from "./http/invokeHandler";
export { type LiveQueryDependencies, OVERLAY_CACHE_TTL_MS } from "./realtime/overlayProvider";
export type { DocumentRepository } from "./storage/documentRepository";
export { type BarcodeContent, verifyBarcode } from "./tickets/barcode";
export * from "./tickets/fareHandlers";
export type * from "./tickets/paymentProcessor";
export * from "./tickets/signingKey";
export * from "./tickets/ticketIssuer";
export * from "./vehicles/vehicleHandlers";
export * from "./createDatasetHandlers";
