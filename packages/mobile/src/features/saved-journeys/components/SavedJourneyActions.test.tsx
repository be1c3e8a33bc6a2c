import { act, fireEvent, screen } from "expo-router/testing-library";

import fixture from "@/store/fixtures/savedJourneys.v1.json";
import { loadSavedJourneys, useSavedJourneysStore } from "@/store/savedJourneysStore";
import { useToastStore } from "@/store/toastStore";

import { advanceTimers } from "../../../../../../test/app/advanceTimers";
import { createTestNotifications } from "../../../../../../test/app/createTestServices";
import { renderWithServices } from "../../../../../../test/app/renderWithServices";
import { SavedJourneyActions } from "./SavedJourneyActions";
import { SavedJourneySync } from "./SavedJourneySync";

const [{ request, itinerary, updatedAtMs, remindAtMs }] = fixture.data.journeys;

async function renderActions(services) {
  await renderWithServices(
    <>
      <SavedJourneyActions request={request} itinerary={itinerary} />
      <SavedJourneySync />
    </>,
    services,
  );
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTimers(10);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: updatedAtMs });
  await loadSavedJourneys();
  useSavedJourneysStore.setState({ journeys: [], hasRequestedExactAlarms: false });
});

it("still pins the journey when notifications are denied", async () => {
  const notifications = createTestNotifications("denied");
  await renderActions({ notifications });
  await pressButton("Remind me");
  expect(screen.getByText("Notifications are turned off for Thonder")).toBeOnTheScreen();
  expect(useSavedJourneysStore.getState().journeys).toMatchObject([{ remindAtMs: null }]);
  expect(notifications.schedule).not.toHaveBeenCalled();
});

it("schedules only after Android's exact-alarm setting closes, and asks once", async () => {
  const notifications = createTestNotifications();
  let closeSetting;
  const requestExactAlarms = jest.fn(() => new Promise((resolve) => (closeSetting = resolve)));
  await renderActions({ notifications, requestExactAlarms });
  await pressButton("Remind me");
  await pressButton("Open settings");
  expect(notifications.schedule).not.toHaveBeenCalled();
  await act(async () => closeSetting());
  expect(notifications.schedule).toHaveBeenCalledWith(
    expect.objectContaining({ channel: "reminders" }),
    remindAtMs,
  );

  await pressButton("Reminder 07:50, turn off");
  expect(notifications.cancel).toHaveBeenCalledWith(`leave:${itinerary.id}`);
  await pressButton("Remind me");
  expect(notifications.schedule).toHaveBeenCalledTimes(2);
  expect(requestExactAlarms).toHaveBeenCalledTimes(1);
});

it("sets the reminder without exact alarms, and keeps it when the app closes", async () => {
  const notifications = createTestNotifications();
  await renderActions({ notifications, requestExactAlarms: jest.fn() });
  await pressButton("Remind me");
  await pressButton("Not now");
  screen.unmount();
  expect(notifications.schedule).toHaveBeenCalledTimes(1);
  expect(notifications.cancel).not.toHaveBeenCalled();
});

it("says so when the phone fails to schedule the reminder", async () => {
  const notifications = createTestNotifications();
  notifications.schedule.mockRejectedValue(new Error("alarm limit reached"));
  await renderActions({ notifications });
  await pressButton("Remind me");
  expect(useToastStore.getState().toast.message).toMatch(/^Couldn't set the reminder/);
  expect(screen.getByRole("button", { name: "Remind me" })).toBeOnTheScreen();
});
