import type { RealtimeStatus } from "@thonder/domain";
import type { ReactNode } from "react";

import { LiveUnavailableBanner, StaleDataBanner } from "@/components/feedback";
import { useIsOnline } from "@/hooks/useIsOnline";

interface LiveDataNoticeProps {
  realtimeStatus: RealtimeStatus;
  /** The failure of the latest refresh. */
  error: Error | null;
  /** Device time. */
  updatedAtMs: number;
  onRetry: () => void;
}

/** Explains why the times on screen are not live; draws nothing when there is no fault. */
export function LiveDataNotice({
  realtimeStatus,
  error,
  ...bannerProps
}: LiveDataNoticeProps): ReactNode {
  const isOnline = useIsOnline();
  if (error || !isOnline) return <StaleDataBanner error={error} {...bannerProps} />;
  return <LiveUnavailableBanner status={realtimeStatus} />;
}
