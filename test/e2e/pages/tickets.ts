import { expect, type Locator, type Page } from "@playwright/test";
import type { Ticket } from "@thonder/domain";
import jsQR from "jsqr";
import { PNG } from "pngjs";

import { openPlacePicker } from "./planning";

export function getBarcode(page: Page) {
  return page.getByRole("img", { name: "Ticket barcode" });
}

export function getTicketCards(page: Page, name = /^(Adult|Child) .*£/) {
  return page.getByRole("button", { name });
}

export function getPayButton(page: Page) {
  return page.getByRole("button", { name: /^Pay £/ });
}

/** Opens Buy ticket, by default for an adult day return from Belfast Grand Central to Bangor. */
export async function openBuyForm(page: Page, selection = {}) {
  const params = new URLSearchParams({
    originStationId: "sample:grand-central",
    destStationId: "sample:bangor",
    type: "dayReturn",
    ...selection,
  });
  await page.goto(`/buy?${params}`);
}

export async function chooseStation(page: Page, field: string, name: string) {
  await openPlacePicker(page, field);
  await page.getByRole("textbox", { name: "Search stations" }).fill(name);
  await page.getByRole("button", { name, exact: true }).click();
}

/** Taps Pay, then `response` in the test payment sheet. */
export async function payQuote(page: Page, response = "Approve") {
  await getPayButton(page).click();
  await page.getByRole("button", { name: response, exact: true }).click();
}

export async function buyTicket(page: Page, selection = {}) {
  await openBuyForm(page, selection);
  await payQuote(page);
  await expect(getBarcode(page)).toBeVisible();
}

/** Stores `tickets` on the device before the app first opens. The server does not know them. */
export async function seedWallet(page: Page, tickets: Ticket[], updatedAtMs: number) {
  const records = tickets.map((ticket) => [
    `thonder:ticket:${ticket.id}`,
    JSON.stringify({
      formatVersion: 1,
      data: { kind: "ticket", id: ticket.id, ticket, updatedAtMs, markedUsedAt: null },
    }),
  ]);
  await page.addInitScript((entries) => {
    if (sessionStorage.isWalletSeeded) return;
    sessionStorage.isWalletSeeded = true;
    for (const [key, text] of entries) localStorage.setItem(key, text);
  }, records);
}

export function listWalletRecords(page: Page) {
  return page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => key.startsWith("thonder:ticket:"))
      .map(([, text]) => JSON.parse(text).data),
  );
}

export async function swipeLeft(page: Page, locator: Locator) {
  await locator.hover();
  const { x, y, width, height } = (await locator.boundingBox())!;
  await page.mouse.move(x + width - 30, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 230, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

/** Reads the barcode from a screenshot, as a scanner would, and measures the white margin. */
export async function scanBarcode(page: Page) {
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  const code = jsQR(new Uint8ClampedArray(data), width, height, {
    inversionAttempts: "dontInvert",
  })!;
  const { topLeftCorner, topRightCorner } = code.location;
  const modulePx = (topRightCorner.x - topLeftCorner.x) / (17 + 4 * code.version);
  const getRgb = (moduleOffset: number) => {
    const offset =
      4 *
      (Math.floor(topLeftCorner.y + 3.5 * modulePx) * width +
        Math.floor(topLeftCorner.x + moduleOffset * modulePx));
    return [...data.subarray(offset, offset + 3)].join();
  };
  return {
    payload: code.data,
    moduleRgb: getRgb(3.5),
    quietZoneRgbs: [-1, -2, -3, -4].map(getRgb),
  };
}
