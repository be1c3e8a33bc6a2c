export * from "./alertRule";
export * from "./disruption";
export * from "./disruptionInput";
export * from "./matchDisruption";
export * from "./quietHours";
export * from "./truncateText";
export * from "./updateEndpoints";
export * from "./updatePreference";
