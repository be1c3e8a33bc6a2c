export * from "./calendarDate";
export * from "./instant";
export * from "./regionalTime";
