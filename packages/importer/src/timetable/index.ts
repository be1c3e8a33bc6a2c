export * from "./compileTimetable";
