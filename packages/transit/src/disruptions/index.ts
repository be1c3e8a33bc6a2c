export type * from "./disruptionDraft";
export * from "./readAlertFeed";
export * from "./resolveDisruptionInput";
