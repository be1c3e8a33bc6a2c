export * from "./dataset";
export * from "./fares";
export * from "./realtime";
export * from "./streets";
export * from "./timetable";
