import { fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

import { createTestServices } from "../../../../../test/app/createTestServices";
import { AppProviders } from "./AppProviders";

let mockFailingComponent;
const mockThrowRenderError = jest.fn((name) => {
  throw new Error(`${name} failed to render`);
});

function mockFailable(name, Component) {
  return function Failable(props) {
    if (mockFailingComponent === name) mockThrowRenderError(name);
    return <Component {...props} />;
  };
}

jest.mock("./TabBar", () => ({
  TabBar: mockFailable("TabBar", jest.requireActual("./TabBar").TabBar),
}));
jest.mock("@/features/updates/components/AlertMonitor", () => ({
  AlertMonitor: mockFailable("AlertMonitor", () => null),
}));

function renderApp(failingComponent, initialUrl = "/") {
  mockFailingComponent = failingComponent;
  jest.spyOn(console, "error").mockImplementation(() => {});
  const services = createTestServices();
  const overrides = {
    "(tabs)/index": mockFailable("Home", () => null),
    settings: mockFailable("Settings", () => null),
  };
  renderRouter(
    { appDir: "app", overrides },
    {
      initialUrl,
      wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
    },
  );
}

it("keeps the wallet reachable when Home throws", async () => {
  renderApp("Home");
  await screen.findByText("This screen hit a problem");
  fireEvent.press(screen.getByRole("tab", { name: "Wallet" }));
  expect(await screen.findByText("No tickets yet")).toBeOnTheScreen();
});

it("offers the wallet when a screen above the tabs throws", async () => {
  renderApp("Settings", "/settings");
  fireEvent.press(await screen.findByRole("button", { name: "Open wallet" }));
  expect(await screen.findByText("No tickets yet")).toBeOnTheScreen();
});

it("shows the wallet when the tab navigator throws, and restores the tabs on Retry", async () => {
  renderApp("TabBar");
  await screen.findByText("No tickets yet");
  mockFailingComponent = null;
  fireEvent.press(screen.getByRole("button", { name: "Retry" }));
  expect(await screen.findByRole("tab", { name: "Wallet" })).toBeOnTheScreen();
});

it("keeps every screen when a background task throws", async () => {
  renderApp("AlertMonitor", "/wallet");
  expect(await screen.findByText("No tickets yet")).toBeOnTheScreen();
  expect(mockThrowRenderError).toHaveBeenLastCalledWith("AlertMonitor");
});
