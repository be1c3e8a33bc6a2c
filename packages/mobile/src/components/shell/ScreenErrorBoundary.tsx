import { type ErrorBoundaryProps, router } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/feedback";
import { Screen } from "@/components/layout";
import { Button } from "@/components/ui";
import { useIsInsideTabs } from "@/hooks/useIsInsideTabs";

import { strings } from "./strings";

/** Replaces only the screen that threw, so that Back, the tabs and the wallet keep working. */
export function ScreenErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  const isInsideTabs = useIsInsideTabs();
  const { heading, title, message, retryLabel, walletLabel } = strings.screenError;
  return (
    <Screen title={heading} showBack={!isInsideTabs}>
      <EmptyState
        icon={TriangleAlert}
        title={title}
        message={message}
        action={{ label: retryLabel, onPress: retry }}
      >
        {!isInsideTabs && (
          <Button
            label={walletLabel}
            variant="secondary"
            onPress={() => router.dismissTo("/wallet")}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
