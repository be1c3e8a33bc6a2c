import type { ErrorBoundaryProps } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";

import { LayoutErrorFrame } from "@/components/shell/LayoutErrorFrame";
import { TabBar } from "@/components/shell/TabBar";
import { useUnreadDisruptions } from "@/features/updates/hooks/useUnreadDisruptions";
import { WalletView } from "@/features/wallet/components/WalletView";

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <LayoutErrorFrame onRetry={retry}>
      <WalletView />
    </LayoutErrorFrame>
  );
}

export default function TabsLayout(): ReactNode {
  const unreadCount = useUnreadDisruptions().length;
  return (
    <Tabs
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarBadge: route.name === "updates" ? unreadCount : undefined,
      })}
    />
  );
}
