import { NativeDateTimePicker } from "@/adapters/NativeDateTimePicker";
import { noVendorPushGateway } from "@/adapters/noVendorPushGateway";

export function createTestNotifications(permission = "granted") {
  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => permission),
    show: jest.fn(async () => {}),
    schedule: jest.fn(async () => {}),
    cancel: jest.fn(async () => {}),
    subscribeToTaps: jest.fn(() => () => {}),
  };
}

/** Requests go to `fetch`, which a test replaces with `mockFunctions`. */
export function createTestServices(overrides = {}) {
  return {
    backend: { functionsUrl: "https://functions.test", getIdToken: async () => "test-token" },
    DateTimePicker: NativeDateTimePicker,
    MapView: () => null,
    display: { setScanMode: jest.fn() },
    notifications: createTestNotifications(),
    requestExactAlarms: null,
    shareText: jest.fn(async () => {}),
    pushGateway: noVendorPushGateway,
    paymentGateway: null,
    ...overrides,
  };
}
