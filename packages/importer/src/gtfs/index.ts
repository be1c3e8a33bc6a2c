export * from "./gtfsSourceSchema";
export * from "./readGtfs";
