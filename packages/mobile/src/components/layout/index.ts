export * from "./Screen";
export * from "./ScreenHeader";
export * from "./SearchLayout";
export * from "./useGoBack";
export * from "./useRefreshControl";
