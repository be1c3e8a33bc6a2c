import type { Page } from "@playwright/test";

export function getMarkers(page: Page, name: string | RegExp) {
  return page.locator(".maplibregl-marker").getByRole("button", { name });
}

/** Uses the keyboard, since a moving vehicle can cover any marker. */
export async function pressMarker(page: Page, name: string | RegExp) {
  await getMarkers(page, name).first().press("Enter");
}

export function getTrackingSheet(page: Page) {
  return page.getByRole("region", { name: "Vehicle tracking" });
}
