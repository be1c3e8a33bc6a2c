import { test as base, expect } from "@playwright/test";

import { advanceToNextTestDay, serverClock } from "./serverClock";
import { trackFetches } from "./trackFetches";

export { expect };

export const test = base.extend({
  /** Starts each test on a new Wednesday at 08:00, on the server and in the browser alike. */
  clock: [
    async ({ context }, use) => {
      const startMs = await advanceToNextTestDay();
      await context.clock.install({ time: startMs });
      const waitForFetches = await trackFetches(context);
      await use({
        startMs,
        async advanceBy(durationMs) {
          // A request in flight would time out in the jump, or absorb the poll that falls due.
          await waitForFetches();
          await serverClock.advanceBy(durationMs);
          await context.clock.fastForward(durationMs);
        },
      });
    },
    { auto: true },
  ],

  /** Fails a test during which the app throws an uncaught exception. */
  pageErrors: [
    async ({ context }, use) => {
      const pageErrors = [];
      context.on("weberror", (webError) => pageErrors.push(webError.error().stack));
      await use(pageErrors);
      expect(pageErrors).toEqual([]);
    },
    { auto: true },
  ],
});
