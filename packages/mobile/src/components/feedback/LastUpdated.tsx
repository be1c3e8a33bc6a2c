import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";

import { Button, Caption, Icon, Row } from "@/components/ui";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useNow } from "@/hooks/useNow";

import { formatLastUpdated } from "./formatLastUpdated";
import { strings } from "./strings";

interface LastUpdatedProps {
  /** Server-corrected time. */
  updatedAtMs: number;
  /** Set after a failed refresh. */
  onRetry?: () => void;
}

export function LastUpdated({ updatedAtMs, onRetry }: LastUpdatedProps): ReactNode {
  const nowMs = useNow();
  const isOnline = useIsOnline();
  return (
    <Row wrap justify="center">
      {!isOnline && <Icon icon={WifiOff} size={16} color="textSecondary" />}
      <Caption>{formatLastUpdated(updatedAtMs, nowMs)}</Caption>
      {onRetry && <Button label={strings.retry} variant="ghost" size="small" onPress={onRetry} />}
    </Row>
  );
}
