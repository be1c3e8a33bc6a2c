import { Stack } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";

import { useNotificationTaps } from "@/components/notifications";
import { AppFrame } from "@/components/shell/AppFrame";
import { BackgroundTasks } from "@/components/shell/BackgroundTasks";
import { ScreenErrorBoundary } from "@/components/shell/ScreenErrorBoundary";
import { SavedJourneySync } from "@/features/saved-journeys/components/SavedJourneySync";
import { AlertMonitor } from "@/features/updates/components/AlertMonitor";
import { ConfirmationPoller } from "@/features/wallet/components/ConfirmationPoller";
import { useTheme } from "@/theme";

// A screen that a link opens has the tabs beneath it.
export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout(): ReactNode {
  const { colors } = useTheme();
  useNotificationTaps();
  useEffect(() => {
    hideSplashScreen();
  }, []);
  return (
    <AppFrame>
      <Stack
        unstable_screenErrorBoundary={ScreenErrorBoundary}
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
      />
      <BackgroundTasks>
        <ConfirmationPoller />
        <AlertMonitor />
        <SavedJourneySync />
      </BackgroundTasks>
    </AppFrame>
  );
}
