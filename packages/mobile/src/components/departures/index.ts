export * from "./DepartureCountdown";
export * from "./describeDeparture";
export * from "./listCurrentDepartures";
export * from "./PlanStopButtons";
export * from "./useBoardQuery";
export * from "./useStopResolution";
