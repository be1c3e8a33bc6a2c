// The part of the backend that imports no Firebase module.
export type { PushRecipient, PushResult, PushSender } from "./alerts/pushSender";
export * from "./clock/clock";
export * from "./createDatasetHandlers";
export * from "./dataset/openDatasetFile";
export * from "./http/createRequestListener";
export type * from "./http/endpointHandler";
export * from "./http/invokeHandler";
export { OVERLAY_CACHE_TTL_MS } from "./realtime/overlayProvider";
export type { DocumentRepository } from "./storage/documentRepository";
export { verifyBarcode } from "./tickets/barcode";
export type * from "./tickets/paymentProcessor";
export * from "./tickets/signingKey";
export * from "./tickets/ticketIssuer";
