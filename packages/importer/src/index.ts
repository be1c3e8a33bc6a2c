export type * from "./network/network";
export type * from "./network/placeRecord";
export * from "./streets";
export * from "./timetable";
