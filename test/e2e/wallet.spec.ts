import { formatInstant, getRegionalDate, SECOND_MS } from "@thonder/domain";
import { execa } from "execa";

import { writeTestCredentials } from "../../dev/emulators/writeTestCredentials";
import { expect, test } from "../support/e2eTest";
import { TEST_APP_URL } from "../support/testServerAddress";
import { buildTestTicket } from "../tickets/buildTestTicket";
import {
  buyTicket,
  getBarcode,
  getTicketCards,
  listWalletRecords,
  scanBarcode,
  seedWallet,
  swipeLeft,
} from "./pages/tickets";

test("the wallet is empty on first launch @acceptance", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("tab", { name: "Wallet" }).click();
  await expect(page.getByText("No tickets yet")).toBeVisible();
  await expect(page.getByRole("button", { name: "Buy", exact: true })).toBeVisible();
  expect(await listWalletRecords(page)).toEqual([]);
});

test("a swipe removes only a used ticket @acceptance", async ({ page, clock }) => {
  const travelDate = getRegionalDate(clock.startMs);
  const usedTicket = buildTestTicket({
    travelDate,
    status: "used",
    usedAt: formatInstant(clock.startMs),
  });
  await seedWallet(page, [buildTestTicket({ travelDate }), usedTicket], clock.startMs);
  await page.goto("/wallet");

  const removeButton = page.getByRole("button", { name: "Remove" });
  await swipeLeft(page, getTicketCards(page, /Active/));
  await expect(removeButton).toBeHidden();
  await swipeLeft(page, getTicketCards(page, /Used today/));
  await removeButton.click();
  await expect(page.getByRole("button", { name: "Undo" })).toBeVisible();
  await page.reload();
  await expect(getTicketCards(page)).toHaveAccessibleName(/Botanic to Bangor.*Active/);
  expect(await listWalletRecords(page)).toHaveLength(1);
});

test("the barcode shows after a launch with no network @acceptance", async ({ page }) => {
  await buyTicket(page);
  await page.route(
    (url) => !url.href.startsWith(TEST_APP_URL),
    (route) => route.abort("internetdisconnected"),
  );
  await page.goto("/wallet");
  await getTicketCards(page).click();

  await expect(getBarcode(page)).toBeVisible();
  await expect(page.getByText(/^Last updated 08:0\d$/).filter({ visible: true })).toBeVisible();
  await expect(page.locator("html")).toHaveAttribute("data-scan-mode");
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.locator("html")).not.toHaveAttribute("data-scan-mode");
});

test.describe("in the dark theme", () => {
  test.use({ colorScheme: "dark" });

  test("a machine scans the barcode, and the ticket becomes used", async ({
    page,
    clock,
  }, testInfo) => {
    await buyTicket(page);
    const scan = await scanBarcode(page);
    const [{ ticket }] = await listWalletRecords(page);
    expect(scan).toEqual({
      payload: ticket.barcodePayload,
      moduleRgb: "0,0,0",
      quietZoneRgbs: Array(4).fill("255,255,255"),
    });

    const credentialsPath = await writeTestCredentials(testInfo.outputPath(), "ticketMachine");
    const { stdout } = await execa("npm", [
      "run",
      "-s",
      "operator",
      "--",
      "redeem-ticket",
      scan.payload,
      "--credentials",
      credentialsPath,
    ]);
    expect(stdout).toContain(`Collected ${ticket.orderRef}`);
    await clock.advanceBy(5 * SECOND_MS);
    await expect(page.getByRole("group", { name: /^Collected: / })).toBeVisible();
    await expect(page.getByText("Used", { exact: true })).toBeVisible();
  });
});
