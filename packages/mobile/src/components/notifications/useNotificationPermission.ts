import { useQuery, useQueryClient } from "@tanstack/react-query";

import type { NotificationPermission } from "@/services/localNotifications";
import { useServices } from "@/services/ServicesContext";

const QUERY_KEY = ["notificationPermission"];

interface NotificationPermissionState {
  permission: NotificationPermission;
  /** True once the permission is known not to be granted, as after its withdrawal on Android. */
  isMissing: boolean;
  /** Resolves to whether notifications may be shown. */
  requestPermission: () => Promise<boolean>;
}

/** The permission is read again when the app returns from the system settings. */
export function useNotificationPermission(): NotificationPermissionState {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const { data } = useQuery({ queryKey: QUERY_KEY, queryFn: () => notifications.getPermission() });

  async function requestPermission(): Promise<boolean> {
    const permission = await notifications.requestPermission();
    queryClient.setQueryData(QUERY_KEY, permission);
    return permission === "granted";
  }

  return {
    permission: data ?? "undetermined",
    isMissing: data !== undefined && data !== "granted",
    requestPermission,
  };
}
