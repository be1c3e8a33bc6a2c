import type { ReactNode } from "react";

import { Banner } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { correctDeviceTime } from "@/store/clockStore";

import { describeError } from "./describeError";
import { formatLastUpdated } from "./formatLastUpdated";
import { strings } from "./strings";

interface StaleDataBannerProps {
  /** Nothing is drawn while this is null. */
  error: unknown;
  /** The query's `dataUpdatedAt`, which is device time. */
  updatedAtMs: number;
  onRetry: () => void;
}

/** Explains a failed refresh above the response that is still on screen. */
export function StaleDataBanner({ error, updatedAtMs, onRetry }: StaleDataBannerProps): ReactNode {
  const nowMs = useNow();
  if (!error) return null;
  const { icon, title } = describeError(error);
  return (
    <Banner
      tone="warning"
      icon={icon}
      message={title}
      detail={formatLastUpdated(correctDeviceTime(updatedAtMs), nowMs)}
      action={{ label: strings.retry, onPress: onRetry }}
    />
  );
}
