import * as Notifications from "expo-notifications";
import { z } from "zod";

import { strings } from "@/components/notifications/strings";
import type {
  LocalNotification,
  LocalNotifications,
  NotificationPermission,
} from "@/services/localNotifications";
import { getNowMs } from "@/store/clockStore";

/** A notification may open a path inside the app, never another site. */
const tapDataSchema = z.object({ href: z.string().regex(/^\/(?!\/)/) });

/** Has no effect on iOS. */
async function createChannels(): Promise<void> {
  await Promise.all(
    Object.entries(strings.channelNames).map(([channelId, name]) =>
      Notifications.setNotificationChannelAsync(channelId, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      }),
    ),
  );
}

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

async function postNotification(
  { id, channel: channelId, title, body, href }: LocalNotification,
  delayMs: number,
): Promise<void> {
  await createChannels();
  // On Android, an immediate notification leaves an alarm with the same id in place.
  await Notifications.cancelScheduledNotificationAsync(id);
  const { DATE } = Notifications.SchedulableTriggerInputTypes;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { href } },
    trigger: delayMs > 0 ? { type: DATE, date: Date.now() + delayMs, channelId } : { channelId },
  });
}

function subscribeToTaps(listener: (href: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const { data } = tapDataSchema.safeParse(response?.notification.request.content.data);
    if (!data) return;
    Notifications.clearLastNotificationResponse();
    listener(data.href);
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createDeviceNotifications(): LocalNotifications {
  // Without a handler, the system drops a notification that arrives while the app is open.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      // Android 13 shows the prompt only once a channel exists.
      await createChannels();
      return (await Notifications.requestPermissionsAsync()).granted ? "granted" : "denied";
    },
    show: (notification) => postNotification(notification, 0),
    schedule: (notification, atMs) => postNotification(notification, atMs - getNowMs()),
    async cancel(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },
    subscribeToTaps,
  };
}
