import * as Notifications from "expo-notifications";

import { loadClock, recordServerTime } from "@/store/clockStore";

import { createDeviceNotifications } from "./createDeviceNotifications";

jest.mock("expo-notifications", () => require("../../../../test/app/expoNotificationsMock"));

const reminder = { id: "leave", channel: "reminders", title: "Leave", body: "Now", href: "/" };
const getLastCallOrder = (mockFunction) => mockFunction.mock.invocationCallOrder.at(-1);

it("creates Android's channels before it asks for permission", async () => {
  expect(await createDeviceNotifications().requestPermission()).toBe("granted");
  expect(getLastCallOrder(Notifications.setNotificationChannelAsync)).toBeLessThan(
    getLastCallOrder(Notifications.requestPermissionsAsync),
  );
});

it("schedules by the device's clock when that clock is fast", async () => {
  jest.useFakeTimers({ now: Date.parse("2027-01-13T08:20:00Z") });
  await loadClock();
  recordServerTime({ serverTimeMs: Date.parse("2027-01-13T08:00:00Z"), roundTripMs: 0 });
  await createDeviceNotifications().schedule(reminder, Date.parse("2027-01-13T08:10:00Z"));
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({
    type: "date",
    date: Date.parse("2027-01-13T08:30:00Z"),
    channelId: "reminders",
  });
});

it("cancels a scheduled notification that an immediate one replaces", async () => {
  await createDeviceNotifications().show(reminder);
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith("leave");
  expect(getLastCallOrder(Notifications.cancelScheduledNotificationAsync)).toBeLessThan(
    getLastCallOrder(Notifications.scheduleNotificationAsync),
  );
});

it.each([
  ["/update/1", [["/update/1"]]],
  ["https://example.test", []],
  ["//example.test", []],
])("reports a tap on %s only if it is a path inside the app", (href, expectedCalls) => {
  const listener = jest.fn();
  createDeviceNotifications().subscribeToTaps(listener);
  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  handleResponse({ notification: { request: { content: { data: { href } } } } });
  expect(listener.mock.calls).toEqual(expectedCalls);
});
