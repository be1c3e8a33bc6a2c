import { buildPlace } from "../app/buildPlace";
import { expect, test } from "../support/e2eTest";
import { connectTestSimulator } from "../support/liveFeeds";
import { getMarkers, getTrackingSheet, pressMarker } from "./pages/mapPage";
import { getItineraryCards, getPlaceField, getPlanUrl } from "./pages/planning";

test(
  "a tracked bus greys out at 120 s and tracking ends at 300 s",
  { tag: "@acceptance" },
  async ({ page, clock }) => {
    await (await connectTestSimulator()).publishFeeds();
    await page.goto("/map");
    await pressMarker(page, /live position/);
    const sheet = getTrackingSheet(page);
    await expect(sheet).toContainText(/Next stop.*Expected \d\d:\d\d.*Live · updated/);

    await clock.advanceBy(120_000);
    await expect(sheet).toContainText("No signal · last seen 2 min ago");
    await expect(getMarkers(page, /live position/)).toHaveCount(0);
    await expect(
      getMarkers(page, /no recent signal/)
        .first()
        .locator("circle")
        .last(),
    ).toHaveAttribute("fill", "#6B7585");

    await clock.advanceBy(180_000);
    await expect(sheet).toContainText("Tracking ended");
    await expect(sheet.getByRole("alert")).toContainText(
      "We haven't heard from this vehicle for 5 minutes",
    );
    await expect(getMarkers(page, /no recent signal/)).toHaveCount(0);
  },
);

test("without a feed, positions are labelled as estimates and a vehicle's link survives a reload", async ({
  page,
}) => {
  await page.goto("/map");
  await expect(page.getByText("Positions estimated from the timetable")).toBeVisible();
  await pressMarker(page, /estimated position/);
  await expect(page).toHaveURL(/vehicleId=/);

  await page.reload();
  await expect(getTrackingSheet(page)).toContainText("Estimated from the timetable");
  await page.getByRole("button", { name: "Stop tracking" }).click();
  await expect(getTrackingSheet(page)).toBeHidden();
  await expect(page).toHaveURL("/map");
});

test("a long press sets the destination", async ({ page }) => {
  await page.goto("/map");
  for (const chip of [/buses/i, "Stops", "Bikes"])
    await page.getByRole("checkbox", { name: chip }).click();
  await page.mouse.move(195, 420);
  await page.mouse.down();
  const sheet = page.getByRole("region", { name: "Dropped pin" });
  await expect(sheet).toContainText("Dropped pin · Belfast");
  await page.mouse.up();
  const placeName = await sheet.getByRole("heading").innerText();

  await sheet.getByRole("button", { name: "To here" }).click();
  await expect(getPlaceField(page, "To")).toContainText(placeName);
});

test("a bike station shows its counts, and a stop opens the board for one side of the road", async ({
  page,
}) => {
  await page.goto("/map");
  await pressMarker(page, "Gasworks bike station, 16 bikes, 0 docks");
  const sheet = page.getByRole("region", { name: "Gasworks" });
  await expect(sheet).toContainText(
    /16\s*Free bikes\s*0\s*Empty docks\s*These counts are not live/,
  );
  await sheet.getByRole("button", { name: "Close" }).click();

  await pressMarker(page, "Gasworks stop");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /towards City Centre/i })
    .click();
  await expect(page).toHaveURL(/\/stop\/sample(:|%3A)gasworks-northbound/);
  await page.getByRole("button", { name: "Back" }).click();
  await expect(getMarkers(page, "Gasworks stop")).toBeVisible();
  await expect(page.getByRole("button", { name: "Back" })).toBeHidden();
});

test("Track on a bus leg follows its vehicle, and Back returns to the journey", async ({
  page,
}) => {
  await (await connectTestSimulator()).publishFeeds();
  const from = buildPlace("Connswater", {
    id: "sample:connswater-eastbound",
    lat: 54.598,
    lon: -5.8908,
  });
  const to = buildPlace("Stormont", { id: "sample:stormont-eastbound", lat: 54.595, lon: -5.8395 });
  await page.goto(getPlanUrl({ from, to }));
  await getItineraryCards(page).first().click();
  await page.getByRole("button", { name: "Track G1" }).click();
  await expect(getTrackingSheet(page)).toContainText("Dundonald Park & Ride");

  await page.getByRole("button", { name: "Back", exact: true }).click();
  await expect(page.getByRole("button", { name: "Track G1" })).toBeVisible();
});
