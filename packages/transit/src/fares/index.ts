export { faresSection } from "./faresSection";
export * from "./fareTable";
