export * from "./timetableSections";
export * from "./tristate";
