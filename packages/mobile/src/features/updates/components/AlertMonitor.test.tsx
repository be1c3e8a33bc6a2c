import { MINUTE_MS } from "@thonder/domain";
import { fireEvent, screen } from "expo-router/testing-library";
import { Linking } from "react-native";

import { changeUpdatesState, useUpdatesStore } from "@/store/updatesStore";

import { FAKE_PUSH_TOKEN, FakePushGateway } from "../../../../../../dev/app/FakePushGateway";
import { advanceTimers } from "../../../../../../test/app/advanceTimers";
import { createTestNotifications } from "../../../../../../test/app/createTestServices";
import { mockFunctions } from "../../../../../../test/app/mockFunctions";
import { renderWithServices } from "../../../../../../test/app/renderWithServices";
import { buildDisruption, buildLine } from "../../../../../../test/updates/buildDisruption";
import { AlertMonitor } from "./AlertMonitor";
import { AlertSettings } from "./AlertSettings";

function serveDisruptions(disruptions, otherHandlers = {}) {
  const response = { datasetVersion: "1", sample: false, reportedServiceTypes: [], disruptions };
  mockFunctions({ disruptions: () => response, ...otherHandlers });
}

async function toggleSwitch(title) {
  fireEvent.press(screen.getByText(title));
  await advanceTimers(10);
}

async function renderAlerts(services) {
  await changeUpdatesState(() => ({
    ...useUpdatesStore.getInitialState(),
    followedLines: [buildLine("MET:8A")],
  }));
  await renderWithServices(
    <>
      <AlertSettings />
      <AlertMonitor />
    </>,
    services,
  );
  await advanceTimers(10);
}

it("shows new alerts itself without a push token, by the quiet hours rule", async () => {
  const notifications = createTestNotifications();
  const listShownLinks = () => notifications.show.mock.calls.map(([{ href }]) => href);
  const existing = buildDisruption({ id: "existing" });
  serveDisruptions([existing]);
  await renderAlerts({ notifications });
  jest.setSystemTime(Date.parse("2036-01-16T06:57:30Z"));
  await toggleSwitch("Push alerts");
  await toggleSwitch("Quiet hours");
  expect(screen.getByText("Alerts only arrive while Thonder is open")).toBeOnTheScreen();
  expect(fetch).not.toHaveBeenCalledWith(
    expect.stringContaining("updateSubscription"),
    expect.anything(),
  );

  serveDisruptions([
    existing,
    buildDisruption({ id: "minor" }),
    buildDisruption({ id: "severe", severity: "severe" }),
    buildDisruption({ id: "unfollowed", severity: "severe", lines: ["MET:9A"] }),
  ]);
  await advanceTimers(2 * MINUTE_MS);
  expect(listShownLinks()).toEqual(["/update/severe"]);
  await advanceTimers(2 * MINUTE_MS);
  expect(listShownLinks()).toEqual(["/update/severe", "/update/minor"]);
});

it("leaves alerts to the server with a token, and unsubscribes once the connection returns", async () => {
  const notifications = createTestNotifications();
  const pushGateway = new FakePushGateway();
  const updateSubscription = jest.fn(({ pushEnabled }) => ({ subscribed: pushEnabled }));
  serveDisruptions([]);
  await renderAlerts({ notifications, pushGateway });
  serveDisruptions([buildDisruption()], { updateSubscription });
  await toggleSwitch("Push alerts");
  await advanceTimers(2 * MINUTE_MS);
  expect(updateSubscription.mock.calls).toMatchObject([
    [{ followedLines: ["MET:8A"], pushToken: FAKE_PUSH_TOKEN }],
  ]);
  expect(notifications.show).not.toHaveBeenCalled();

  mockFunctions();
  await toggleSwitch("Push alerts");
  expect(pushGateway.calls).toContainEqual({ method: "unregister", token: FAKE_PUSH_TOKEN });
  expect(screen.getByText("Your alerts haven't been updated yet")).toBeOnTheScreen();

  serveDisruptions([], { updateSubscription });
  await advanceTimers(MINUTE_MS);
  expect(updateSubscription).toHaveBeenLastCalledWith({ followedLines: [], pushEnabled: false });
  expect(useUpdatesStore.getState().pushToken).toBeNull();
  expect(screen.queryByText("Your alerts haven't been updated yet")).toBeNull();
});

it("explains a denied permission, and opens the system settings", async () => {
  await renderAlerts({ notifications: createTestNotifications("denied") });
  await toggleSwitch("Push alerts");
  expect(useUpdatesStore.getState().pushEnabled).toBe(false);
  expect(screen.getByText("Notifications are turned off for Thonder")).toBeOnTheScreen();
  fireEvent.press(screen.getByText("Open settings"));
  expect(Linking.openSettings).toHaveBeenCalled();
});
