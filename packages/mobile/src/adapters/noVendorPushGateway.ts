import type { PushGateway } from "@/services/PushGateway";

/** Yields no token, so the app shows alerts itself while it is open. */
export const noVendorPushGateway: PushGateway = {
  register: () => Promise.resolve(null),
  unregister: () => Promise.resolve(),
};
