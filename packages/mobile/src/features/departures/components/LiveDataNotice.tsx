import type { RealtimeStatus } from "@thonder/domain";
import RadioOff from "lucide-react-native/icons/radio-off";
import type { ReactNode } from "react";

import { RequestError } from "@/api/RequestError";
import { StaleDataBanner } from "@/components/feedback";
import { Banner } from "@/components/ui";
import { useIsOnline } from "@/hooks/useIsOnline";

import { strings } from "../strings";

/** Lets the notice appear when the connection drops, without waiting for the next refresh to fail. */
const OFFLINE_ERROR = new RequestError("offline", "device has no network connection");

interface LiveDataNoticeProps {
  realtimeStatus: RealtimeStatus;
  /** The failure of the latest refresh. */
  error: RequestError | null;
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
  if (error || !isOnline)
    return <StaleDataBanner error={error ?? OFFLINE_ERROR} {...bannerProps} />;
  if (realtimeStatus === "live" || realtimeStatus === "none") return null;
  return <Banner tone="neutral" icon={RadioOff} message={strings.liveUnavailable} />;
}
