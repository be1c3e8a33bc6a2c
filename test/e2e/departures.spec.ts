import { BOARD_REFRESH_INTERVAL_MS, DAY_MS, formatRegionalTime, MINUTE_MS } from "@thonder/domain";

import { expect, test } from "../support/e2eTest";
import { connectTestSimulator, publishTripUpdates } from "../support/liveFeeds";
import { getDepartureRows, openBoard } from "./pages/departures";

test("a station's board is found by name, merges its platforms and filters by mode", async ({
  page,
}) => {
  await page.goto("/departures");
  await expect(page.getByRole("heading", { name: "Main stations" })).toBeVisible();
  await page.getByRole("textbox", { name: "Stop or station" }).fill("grand central");
  await page.getByRole("button", { name: /^Belfast Grand Central.*lines/ }).click();

  const rows = getDepartureRows(page);
  await expect(rows).toHaveCount(20);
  await expect(rows.filter({ hasText: "Stand" }).first()).toBeVisible();
  await expect(page.getByText("Step-free", { exact: true })).toBeVisible();

  await page.getByRole("radio", { name: "Rail" }).click();
  await expect(rows.filter({ hasText: "Platform" })).toHaveCount(20);
});

test("a board refreshes with delays and cancellations, and stays readable offline", async ({
  page,
  context,
  clock,
}) => {
  const { departures } = await openBoard(page, "sample:cultra");
  const [cancelled, delayed] = departures.slice(3);
  const rows = getDepartureRows(page);
  await expect(rows.filter({ hasText: "Timetable" })).toHaveCount(20);

  await publishTripUpdates([
    [cancelled, "cancelled"],
    [delayed, 240],
  ]);
  await clock.advanceBy(BOARD_REFRESH_INTERVAL_MS);
  const expectedText = `Expected ${formatRegionalTime(Date.parse(delayed.scheduled) + 240_000)}`;
  await expect(rows.filter({ hasText: expectedText })).toHaveCount(1);
  await expect(rows.filter({ hasText: "Cancelled" })).toContainText(
    formatRegionalTime(cancelled.scheduled),
  );

  await context.setOffline(true);
  await clock.advanceBy(6 * MINUTE_MS);
  await expect(page.getByText(/^Last updated 08:0[01]$/)).toBeVisible();
  await expect(rows.filter({ hasText: expectedText })).toHaveCount(0);
  await expect(rows.filter({ hasText: "Cancelled" })).toHaveCount(1);
});

test("on a Saturday, a weekday stop shows Monday's departures as Monday's", async ({
  page,
  clock,
}) => {
  await clock.advanceBy(3 * DAY_MS);
  await openBoard(page, "sample:belcoo");
  await expect(page.getByRole("heading", { level: 2 }).first()).toHaveText(/^Mon \d+ /);
});

test("a row opens its trip's stops, and Track opens the vehicle", async ({ page }) => {
  await (await connectTestSimulator()).publishFeeds();
  const { departures } = await openBoard(page, "sample:city-hall-eastbound");
  const { line, destination, scheduled, vehicleId } = departures.findLast((row) => row.vehicleId)!;
  await page
    .getByRole("button", { name: `${line} to ${destination}, ${formatRegionalTime(scheduled)}` })
    .click();

  const stops = page.getByTestId("trip-stop");
  await expect(page.getByRole("heading", { name: `To ${destination}` })).toBeVisible();
  await expect(stops.first()).toContainText(/City Hall.*Your stop/);
  await page.getByRole("button", { name: /earlier stops/ }).click();
  await expect(stops.first()).not.toContainText("City Hall");

  await page.getByRole("button", { name: "Track" }).click();
  await expect(page).toHaveURL(
    (url) => url.pathname === "/map" && url.searchParams.get("vehicleId") === vehicleId,
  );
});

test("a link to an unknown stop offers the stop search, with nearby stops", async ({
  page,
  context,
}) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: 54.5884, longitude: -5.9329 });
  await openBoard(page, "sample:nowhere");
  await expect(page.getByText("We can't find that stop")).toBeVisible();
  await page.getByRole("button", { name: "Find a stop" }).click();
  await expect(page.getByRole("heading", { name: "Nearby stops" })).toBeVisible();
  await expect(page.getByRole("button", { name: /^Botanic, .* \d+ m/ })).toBeVisible();
});

test("the last board is readable after a restart without a connection", async ({
  page,
  context,
  clock,
}) => {
  await openBoard(page, "sample:cultra");
  await expect(getDepartureRows(page).first()).toBeVisible();
  await page.route("**/europe-west2/**", (route) => route.abort());
  await clock.advanceBy(10 * MINUTE_MS);
  await expect(page.getByText("Last updated 08:00")).toBeVisible();

  await page.goto("/departures");
  await expect(page.getByRole("textbox", { name: "Stop or station" })).toBeVisible();
  await context.setOffline(true);
  await page.getByRole("button", { name: /^Cultra/ }).click();
  await expect(page.getByText("Last updated 08:00")).toBeVisible();
  await expect(getDepartureRows(page).first()).toBeVisible();
});
