export * from "./describeLiveStatus";
export * from "./DurationText";
export * from "./ItinerarySkeleton";
export * from "./LegStrip";
export * from "./LineBadge";
export * from "./LiveStatus";
export * from "./modeIcons";
export * from "./TimelineRow";
