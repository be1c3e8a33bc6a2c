import type { RealtimeStatus } from "@thonder/domain";
import RadioOff from "lucide-react-native/icons/radio-off";
import type { ReactNode } from "react";

import { StaleDataBanner } from "@/components/feedback";
import { Banner } from "@/components/ui";
import { useIsOnline } from "@/hooks/useIsOnline";

import { strings } from "../strings";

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
  if (realtimeStatus === "live" || realtimeStatus === "none") return null;
  return <Banner tone="neutral" icon={RadioOff} message={strings.liveUnavailable} />;
}
