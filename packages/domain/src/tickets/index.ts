export * from "./fare";
export * from "./fareQuote";
export * from "./railRun";
export * from "./rankTicketOptions";
export * from "./ticket";
export * from "./ticketEndpoints";
export * from "./ticketReference";
