export * from "./DurationText";
export * from "./LineBadge";
export * from "./LiveStatus";
export * from "./describeLiveStatus";
export * from "./modeIcons";
