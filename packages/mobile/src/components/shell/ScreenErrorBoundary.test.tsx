import { fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

import { createTestServices } from "../../../../../test/app/createTestServices";
import { AppProviders } from "./AppProviders";

function FailingScreen() {
  throw new Error("render failure");
}

it("keeps the wallet reachable when Home throws", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const services = createTestServices();
  renderRouter(
    { appDir: "app", overrides: { "(tabs)/index": FailingScreen } },
    { wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders> },
  );

  await screen.findByText("This screen hit a problem");
  fireEvent.press(screen.getByRole("tab", { name: "Wallet" }));
  expect(await screen.findByText("No tickets yet")).toBeOnTheScreen();
});
