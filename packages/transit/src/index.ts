export * from "./dataset";
export * from "./departures";
export * from "./fares";
export * from "./places";
export * from "./realtime";
export * from "./streets";
export * from "./timetable";
export * from "./vehicles";
