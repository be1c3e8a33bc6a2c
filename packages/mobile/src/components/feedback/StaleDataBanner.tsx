import type { ReactNode } from "react";

import { useNow } from "@/hooks/useNow";
import { useRequestError } from "@/hooks/useRequestError";
import { correctDeviceTime } from "@/store/clockStore";

import { ErrorBanner } from "./ErrorBanner";
import { formatLastUpdated } from "./formatLastUpdated";

interface StaleDataBannerProps {
  /** Nothing is drawn while this is null and the device is online. */
  error: Error | null;
  /** The query's `dataUpdatedAt`, which is device time. */
  updatedAtMs: number;
  onRetry: () => void;
}

/** Explains a failed refresh above the response that is still on screen. */
export function StaleDataBanner({ error, updatedAtMs, onRetry }: StaleDataBannerProps): ReactNode {
  const nowMs = useNow();
  const requestError = useRequestError(error);
  if (!requestError) return null;
  return (
    <ErrorBanner
      error={requestError}
      detail={formatLastUpdated(correctDeviceTime(updatedAtMs), nowMs)}
      onRetry={onRetry}
    />
  );
}
