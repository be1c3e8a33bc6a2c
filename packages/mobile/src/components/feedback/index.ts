export * from "./EmptyState";
export * from "./ErrorState";
export * from "./LastUpdated";
export * from "./SampleLabelFrame";
export * from "./StaleDataBanner";
export * from "./ToastHost";
export * from "./describeError";
export * from "./InvalidLinkRedirect";
