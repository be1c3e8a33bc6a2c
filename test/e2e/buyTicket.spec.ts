import { MINUTE_MS } from "@thonder/domain";

import { expect, test } from "../support/e2eTest";
import { listApprovedCharges } from "../tickets/listApprovedCharges";
import {
  buyTicket,
  chooseStation,
  getBarcode,
  getPayButton,
  listWalletRecords,
  openBuyForm,
  payQuote,
} from "./pages/tickets";

test("buying a day return gives an active ticket until 23:59 @acceptance", async ({
  page,
  clock,
}) => {
  await page.goto("/wallet");
  await page.getByRole("button", { name: "Buy", exact: true }).click();
  await expect(
    page.getByText("Tickets are kept on this phone, and are lost if you uninstall"),
  ).toBeVisible();
  await chooseStation(page, "From", "Bangor");
  await chooseStation(page, "To", "Bangor");
  await expect(page.getByText("Choose two different stations.")).toBeVisible();
  await chooseStation(page, "From", "Belfast Grand Central");
  await expect(page.getByText("Choose two different stations.")).toBeHidden();
  await page
    .getByRole("radio", { name: "Day return, £11.40, £2.80 less than two singles" })
    .click();
  await expect(page.getByText(/^Price held for (10:00|9:\d\d)$/)).toBeVisible();
  await payQuote(page);

  await expect(getBarcode(page)).toBeVisible();
  await expect(page.getByText("Active", { exact: true }).filter({ visible: true })).toBeVisible();
  await expect(
    page.getByRole("group", { name: /^Valid until: Wed \d+ \w+, 23:59$/ }),
  ).toBeVisible();
  expect(await listApprovedCharges(clock.startMs)).toMatchObject([{ amountMinor: 1140 }]);
});

test("an expired quote is replaced, and no charge is made @acceptance", async ({ page, clock }) => {
  await openBuyForm(page);
  await expect(getPayButton(page)).toBeEnabled();
  await clock.advanceBy(11 * MINUTE_MS);
  await expect(page.getByText("Price no longer held")).toBeVisible();
  await getPayButton(page).click();

  await expect(page.getByText("Price expired")).toBeVisible();
  await expect(page.getByText(/^Price held for/)).toBeVisible();
  expect(await listApprovedCharges(clock.startMs)).toEqual([]);
});

test("a quote that expires in the payment sheet shows its changed price", async ({
  page,
  clock,
}) => {
  await openBuyForm(page);
  await getPayButton(page).click();
  await expect(page.getByRole("button", { name: "Approve" })).toBeVisible();
  await clock.advanceBy(11 * MINUTE_MS);
  await page.route("**/quote", async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), amountMinor: 1250 } });
  });
  await page.getByRole("button", { name: "Approve" }).click();

  await expect(page.getByText("The price has changed from £11.40 to £12.50.")).toBeVisible();
  await expect(getPayButton(page)).toHaveText("Pay £12.50");
  expect(await listApprovedCharges(clock.startMs)).toEqual([]);
});

test("a cancelled sheet, a decline and a lost connection leave no record", async ({
  page,
  context,
  clock,
}) => {
  await openBuyForm(page);
  await payQuote(page, "Close");
  await payQuote(page, "Decline");
  await expect(page.getByText("Payment declined")).toBeVisible();
  await expect(getPayButton(page)).toBeEnabled();
  await context.setOffline(true);
  await expect(page.getByText("You're offline").filter({ visible: true })).toBeVisible();
  await expect(getPayButton(page)).toBeDisabled();
  expect(await listWalletRecords(page)).toEqual([]);

  await context.setOffline(false);
  await payQuote(page);
  await expect(getBarcode(page)).toBeVisible();
  expect(await listApprovedCharges(clock.startMs)).toHaveLength(1);
});

test("Add another passenger opens the form filled in", async ({ page, clock }) => {
  await buyTicket(page);
  await page.getByRole("button", { name: "Add another passenger" }).click();
  await page.getByRole("radio", { name: "Child" }).click();
  await expect(getPayButton(page)).toHaveText("Pay £5.70");
  await payQuote(page);
  await expect(page.getByRole("group", { name: "Price: £5.70" })).toBeVisible();
  expect(await listApprovedCharges(clock.startMs)).toHaveLength(2);
});

test.describe("on a phone in Honolulu whose clock is 20 minutes fast", () => {
  test.use({ timezoneId: "Pacific/Honolulu" });

  test("the quote is live and the ticket has regional dates", async ({ page, context, clock }) => {
    await context.clock.setSystemTime(clock.startMs + 20 * MINUTE_MS);
    await buyTicket(page);
    await expect(
      page.getByRole("group", { name: /^Valid from: Wed \d+ \w+, 00:00$/ }),
    ).toBeVisible();
  });
});
