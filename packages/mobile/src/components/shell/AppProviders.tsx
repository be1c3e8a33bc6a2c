import { focusManager } from "@tanstack/react-query";
import { type ReactNode, useEffect, useState } from "react";
import { AppState } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { ApiContext } from "@/api/ApiContext";
import { createApiClient } from "@/api/createApiClient";
import { QueryProvider } from "@/api/QueryProvider";
import { useStoreLoading } from "@/hooks/useStoreLoading";
import type { AppServices } from "@/services/AppServices";
import { ServicesContext } from "@/services/ServicesContext";
import { recordServerTime, setClockJumpDetection } from "@/store/clockStore";

import { ThemeProvider } from "./ThemeProvider";

interface AppProvidersProps {
  services: AppServices;
  children: ReactNode;
}

/** Renders `children` once the device's records are read, so that no screen flashes empty. */
export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const [api] = useState(() => createApiClient(services.backend, recordServerTime));
  const areStoresLoaded = useStoreLoading();

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (status) => {
      setClockJumpDetection(status === "active");
      focusManager.setFocused(status === "active");
    });
    return () => subscription.remove();
  }, []);

  return (
    <ServicesContext value={services}>
      <ApiContext value={api}>
        <QueryProvider>
          <GestureHandlerRootView>
            {areStoresLoaded && <ThemeProvider>{children}</ThemeProvider>}
          </GestureHandlerRootView>
        </QueryProvider>
      </ApiContext>
    </ServicesContext>
  );
}
