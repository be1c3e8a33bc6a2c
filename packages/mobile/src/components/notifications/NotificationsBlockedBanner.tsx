import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactNode } from "react";
import { Linking } from "react-native";

import { Banner } from "@/components/ui";

import { strings } from "./strings";

export function NotificationsBlockedBanner(): ReactNode {
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      message={strings.blockedTitle}
      detail={strings.blockedDetail}
      action={{ label: strings.openSettings, onPress: () => void Linking.openSettings() }}
    />
  );
}
