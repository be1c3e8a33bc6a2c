import { MINUTE_MS } from "@thonder/domain";
import { useEffect } from "react";

import { useServices } from "@/services/ServicesContext";
import { getNowMs } from "@/store/clockStore";
import { useUpdatesStore } from "@/store/updatesStore";

import { useDisruptions } from "../hooks/useDisruptions";
import { useSubscriptionSync } from "../hooks/useSubscriptionSync";
import { showLocalAlerts } from "../lib/showLocalAlerts";

/** An older list, such as one restored from the device, may hold disruptions that have ended. */
const MAX_LIST_AGE_MS = MINUTE_MS;

/** Keeps the subscription current, and shows alerts while the app is open. */
export function AlertMonitor(): null {
  const { notifications } = useServices();
  const isInUse = useUpdatesStore((state) => state.pushEnabled || state.followedLines.length > 0);
  const { data, dataUpdatedAt } = useDisruptions(isInUse);
  useSubscriptionSync();

  useEffect(() => {
    if (data && Date.now() - dataUpdatedAt < MAX_LIST_AGE_MS)
      void showLocalAlerts(notifications, data.disruptions, getNowMs());
  }, [notifications, data, dataUpdatedAt]);

  return null;
}
