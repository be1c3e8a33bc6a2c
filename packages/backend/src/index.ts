export * from "./createFunctions";
export * from "./handlers";
export * from "./storage/createFirestoreRepository";
export type { TicketDependencies } from "./tickets/ticketFunctions";
