export * from "./compileFares";
export { type FareRecord, faresSourceSchema, readFares } from "./readFares";
