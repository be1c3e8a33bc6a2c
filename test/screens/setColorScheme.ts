import type { Page } from "@playwright/test";

const BACKGROUND_BY_SCHEME = { light: "rgb(244, 246, 250)", dark: "rgb(15, 20, 28)" };

/** Switches the system theme, and waits until the app has drawn it. */
export async function setColorScheme(page: Page, colorScheme: "light" | "dark") {
  await page.emulateMedia({ colorScheme });
  await page.waitForFunction(
    (color) => getComputedStyle(document.querySelector("main")).backgroundColor === color,
    BACKGROUND_BY_SCHEME[colorScheme],
  );
}
