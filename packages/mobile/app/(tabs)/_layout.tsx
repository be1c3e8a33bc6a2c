import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";

import { TabBar } from "@/components/shell/TabBar";
import { useUnreadDisruptions } from "@/features/updates/hooks/useUnreadDisruptions";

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
