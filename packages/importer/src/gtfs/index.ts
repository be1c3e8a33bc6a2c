export * from "./gtfsSourceSchema";
