export * from "./Screen";
export * from "./ScreenHeader";
export * from "./useGoBack";
export * from "./useRefreshControl";
