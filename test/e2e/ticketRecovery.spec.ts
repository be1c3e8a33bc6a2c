import { MINUTE_MS } from "@thonder/domain";

import { ISSUER_OUTAGE_MS, PROCESSOR_OUTAGE_MS } from "../fakes/testPaymentTokens";
import { expect, test } from "../support/e2eTest";
import { listApprovedCharges } from "../tickets/listApprovedCharges";
import {
  buyTicket,
  getBarcode,
  getPayButton,
  getTicketCards,
  openBuyForm,
  payQuote,
} from "./pages/tickets";

const TICKET_ENDPOINT = /\/ticket\/.*installId=/;

test("closing the app in the payment sheet ends in no charge", async ({ page, clock }) => {
  await openBuyForm(page);
  await getPayButton(page).click();
  await expect(page.getByRole("button", { name: "Approve" })).toBeVisible();
  await page.goto("/wallet");
  await expect(getTicketCards(page, /Checking payment/)).toBeVisible();

  await clock.advanceBy(16 * MINUTE_MS);
  await page.reload();
  await expect(
    page.getByText("You haven't been charged for Belfast Grand Central to Bangor."),
  ).toBeVisible();
  await expect(page.getByText("No tickets yet")).toBeVisible();
  expect(await listApprovedCharges(clock.startMs)).toEqual([]);
});

test("closing the app just after the charge ends in one ticket", async ({ page, clock }) => {
  await openBuyForm(page);
  const payResponse = new Promise((resolve) =>
    page.route("**/pay", (route) => resolve(route.fetch())),
  );
  await payQuote(page);
  await payResponse;
  await page.goto("/wallet");

  await expect(getTicketCards(page)).toHaveAccessibleName(/Active/);
  expect(await listApprovedCharges(clock.startMs)).toHaveLength(1);
});

test("after a timeout, starting again warns before and after the ticket arrives", async ({
  page,
  clock,
}) => {
  await openBuyForm(page);
  await page.route(TICKET_ENDPOINT, (route) => route.abort());
  await payQuote(page, "Time out");
  await expect(page.getByText("please don't pay again yet")).toBeVisible();

  await openBuyForm(page);
  await getPayButton(page).click();
  await expect(page.getByRole("heading", { name: "Checking payment" })).toBeVisible();
  await page.unroute(TICKET_ENDPOINT);
  await clock.advanceBy(PROCESSOR_OUTAGE_MS);
  await page.getByRole("button", { name: "Cancel" }).click();
  await expect(page.getByText("Checking payment")).toBeHidden();
  await getPayButton(page).click();
  await expect(page.getByRole("heading", { name: "You already have this ticket" })).toBeVisible();
  expect(await listApprovedCharges(clock.startMs)).toHaveLength(1);
});

test("a pending ticket confirms as one card after the anonymous user is lost", async ({
  page,
  clock,
}) => {
  await openBuyForm(page);
  await payQuote(page, "Slow issuer");
  await expect(page.getByText("Payment received")).toBeVisible();
  await expect(getBarcode(page)).toBeHidden();

  const userKey = await page.evaluate(() =>
    Object.keys(localStorage).find((key) => key.startsWith("firebase:authUser")),
  );
  await page.evaluate((key) => localStorage.removeItem(key), userKey);
  const registration = page.waitForResponse("**/registerInstall");
  await page.goto("/wallet");
  await registration;
  await expect(getTicketCards(page)).toHaveAccessibleName(/Confirming/);
  await clock.advanceBy(ISSUER_OUTAGE_MS);
  await expect(async () => {
    await clock.advanceBy(MINUTE_MS / 2);
    await expect(getTicketCards(page)).toHaveAccessibleName(/Active/, { timeout: 3000 });
  }).toPass();
  await buyTicket(page, { type: "single" });
});

test("a full device store stops the purchase before the payment sheet", async ({ page, clock }) => {
  await openBuyForm(page);
  await expect(getPayButton(page)).toBeEnabled();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException("full", "QuotaExceededError");
    };
  });
  await getPayButton(page).click();
  await expect(page.getByText("This phone can't store a ticket")).toBeVisible();
  expect(await listApprovedCharges(clock.startMs)).toEqual([]);
});
