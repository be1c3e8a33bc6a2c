import { type Href, router } from "expo-router";
import { useEffect } from "react";

import { useServices } from "@/services/ServicesContext";

/** Opens the screen that a tapped notification names. */
export function useNotificationTaps(): void {
  const { notifications } = useServices();
  useEffect(
    () => notifications.subscribeToTaps((href) => router.push(href as Href)),
    [notifications],
  );
}
