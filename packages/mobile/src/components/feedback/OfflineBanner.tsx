import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui";

import { strings } from "./strings";

/** `detail` says what still works without a connection. */
export function OfflineBanner({ detail }: { detail: string }): ReactNode {
  return (
    <Banner tone="warning" icon={WifiOff} message={strings.errors.offline.title} detail={detail} />
  );
}
