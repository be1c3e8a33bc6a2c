import type { Page } from "@playwright/test";
import type { EndpointResponse } from "@thonder/domain";

import { expect } from "../../support/e2eTest";

export function getDepartureRows(page: Page) {
  return page.getByTestId("departure").filter({ visible: true });
}

export function getFavouriteRows(page: Page) {
  return page.getByTestId("favourite").filter({ visible: true });
}

/** Opens a board by its deep link, and returns the body of the `departures` response. */
export async function openBoard(
  page: Page,
  stopId: string,
): Promise<EndpointResponse<"departures">> {
  const response = page.waitForResponse(/europe-west2\/departures/);
  await page.goto(`/stop/${stopId}`);
  return (await response).json();
}

export async function addFavouriteStop(page: Page, stopId: string) {
  await openBoard(page, stopId);
  await page.getByRole("button", { name: "Add to favourites" }).click();
  await expect(page.getByRole("button", { name: "Remove from favourites" })).toBeVisible();
}
