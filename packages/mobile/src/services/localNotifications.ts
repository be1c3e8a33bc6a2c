/** On Android, each channel has its own switch in the system settings. */
export type NotificationChannel = "travelUpdates" | "reminders";

/** After `denied`, only the system settings can grant the permission. */
export type NotificationPermission = "granted" | "denied" | "undetermined";

export interface LocalNotification {
  /** A notification replaces a shown or scheduled one that has the same id. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** The path inside the app that a tap opens. */
  href: string;
}

export interface LocalNotifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  show(notification: LocalNotification): Promise<void>;
  /** `atMs` is server-corrected time. */
  schedule(notification: LocalNotification, atMs: number): Promise<void>;
  /** Removes a scheduled or shown notification. */
  cancel(id: string): Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
  subscribeToTaps(listener: (href: string) => void): () => void;
}
