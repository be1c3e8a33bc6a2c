import { NativeDateTimePicker } from "@/adapters/NativeDateTimePicker";

/** Requests go to `fetch`, which a test replaces with `mockFunctions`. */
export function createTestServices(overrides = {}) {
  return {
    backend: { functionsUrl: "https://functions.test", getIdToken: async () => "test-token" },
    DateTimePicker: NativeDateTimePicker,
    MapView: () => null,
    display: { setScanMode: jest.fn() },
    paymentGateway: null,
    ...overrides,
  };
}
