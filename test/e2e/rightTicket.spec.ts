import { buildPlace } from "../app/buildPlace";
import { expect, test } from "../support/e2eTest";
import { getPlanUrl, SAMPLE_PLACES } from "./pages/planning";
import { getBarcode, getPayButton, payQuote } from "./pages/tickets";

const { bangor } = SAMPLE_PLACES;
const belfast = buildPlace("Belfast Grand Central", {
  id: "sample:grand-central",
  kind: "station",
  lat: 54.5948,
  lon: -5.9397,
});
const dublin = buildPlace("Dublin Connolly", {
  id: "sample:dublin-connolly",
  kind: "station",
  lat: 53.3525,
  lon: -6.2459,
});

async function openRailResults(page, from, to) {
  await page.goto(getPlanUrl({ from, to, modes: "rail" }));
  return page.getByTestId("itinerary-card").first();
}

test("the right ticket: fare, cheapest type, Show ticket and Buy again @journey-assistance", async ({
  page,
}) => {
  const outwardCard = await openRailResults(page, belfast, bangor);
  await expect(outwardCard).toContainText("£7.10 single · £11.40 day return");
  await outwardCard.getByRole("button").first().click();
  await page.getByRole("button", { name: "Buy rail ticket" }).click();
  await page.getByRole("button", { name: "Which is cheapest?" }).click();
  await page
    .getByRole("button", { name: /three days running.*1 three-day select · saves £5.70/ })
    .click();
  await expect(
    page.getByRole("radio", { name: "Three-day select, £28.50, Cheapest for your trips" }),
  ).toBeChecked();
  await payQuote(page);
  await expect(getBarcode(page)).toBeVisible();

  const returnCard = await openRailResults(page, bangor, belfast);
  await expect(returnCard).toContainText("Ticket in your wallet");
  await returnCard.getByRole("button").first().click();
  await expect(page.getByRole("button", { name: "Buy rail ticket" })).toBeVisible();
  await page.getByRole("button", { name: "Show ticket" }).click();
  await page.getByRole("button", { name: "Mark as used" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Mark as used" }).click();
  await page.getByRole("button", { name: "Buy again" }).click();
  await expect(getPayButton(page)).toHaveText("Pay £28.50");
});

test("a cross-border train says why it has no ticket", async ({ page }) => {
  const card = await openRailResults(page, bangor, dublin);
  await card.getByRole("button").first().click();
  await expect(page.getByText("Cross-border tickets aren't sold in the app")).toBeVisible();
  await page.getByRole("button", { name: "Buy rail ticket" }).click();
  await expect(page.getByRole("button", { name: "From: Bangor" })).toBeVisible();
  await expect(getPayButton(page)).toBeEnabled();
});
