export * from "./planJourneys";
export { getTravelRules, MAX_CHANGE_COUNT } from "./travelRules";
