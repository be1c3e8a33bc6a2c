import type { BrowserContext } from "@playwright/test";

/**
 * Returns a function that waits until no page of `context` has a `fetch` in flight. The count is
 * kept in the page, so a navigation resets it.
 */
export async function trackFetches(context: BrowserContext) {
  await context.addInitScript(() => {
    const nativeFetch = window.fetch;
    window.pendingFetchCount = 0;
    window.fetch = async (...args) => {
      window.pendingFetchCount++;
      try {
        const response = await nativeFetch(...args);
        await response.clone().arrayBuffer();
        return response;
      } finally {
        window.pendingFetchCount--;
      }
    };
  });

  return async function waitForFetches() {
    for (const page of context.pages()) await page.waitForFunction(() => !window.pendingFetchCount);
  };
}
