export * from "./dataset";
export * from "./realtime";
export * from "./timetable";
