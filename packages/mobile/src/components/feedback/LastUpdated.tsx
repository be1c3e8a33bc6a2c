import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";

import { Icon, Row, Text } from "@/components/ui";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useNow } from "@/hooks/useNow";

import { formatLastUpdated } from "./formatLastUpdated";

/** `updatedAtMs` is server-corrected time. */
export function LastUpdated({ updatedAtMs }: { updatedAtMs: number }): ReactNode {
  const nowMs = useNow();
  const isOnline = useIsOnline();
  return (
    <Row justify="center">
      {!isOnline && <Icon icon={WifiOff} size={16} color="textSecondary" />}
      <Text variant="caption" color="textSecondary">
        {formatLastUpdated(updatedAtMs, nowMs)}
      </Text>
    </Row>
  );
}
