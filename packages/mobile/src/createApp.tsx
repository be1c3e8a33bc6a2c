import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ComponentType } from "react";

import { AppProviders } from "@/components/shell/AppProviders";
import type { AppServices } from "@/services/AppServices";

import { routeContext } from "./routeContext";

/** Returns the root component of the app, bound to `services`. */
export function createApp(services: AppServices): ComponentType {
  // The root layout hides the splash screen, after the stores have loaded.
  void preventAutoHideAsync();
  return function App() {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    );
  };
}
