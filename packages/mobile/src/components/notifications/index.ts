export * from "./NotificationsBlockedBanner";
export * from "./useNotificationPermission";
export * from "./useNotificationTaps";
