export * from "./dataset";
export * from "./realtime";
export * from "./streets";
export * from "./timetable";
