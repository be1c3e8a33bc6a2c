import { renderRouter } from "expo-router/testing-library";

import { AppProviders } from "@/components/shell/AppProviders";

import { advanceTimers } from "./advanceTimers";
import { createTestServices } from "./createTestServices";

/** Renders `element` as a focused screen inside the app's providers. Enables Jest's fake timers. */
export async function renderWithServices(element, serviceOverrides = {}) {
  const services = createTestServices(serviceOverrides);
  renderRouter({
    index: () => <AppProviders services={services}>{element}</AppProviders>,
  });
  await advanceTimers(0);
}
