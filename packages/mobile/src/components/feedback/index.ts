export * from "./EmptyState";
export * from "./ErrorState";
export * from "./LastUpdated";
export * from "./SampleLabel";
export * from "./StaleDataBanner";
export * from "./ToastHost";
export * from "./describeError";
export * from "./InvalidLinkRedirect";
