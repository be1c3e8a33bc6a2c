import { formatInstant, HOUR_MS, isTransitLeg, MINUTE_MS } from "@thonder/domain";

import { createTestLogin } from "../../dev/emulators/createTestLogin";
import { buildPlace } from "../app/buildPlace";
import { callFunction } from "../support/callFunction";
import { expect, test } from "../support/e2eTest";
import { publishTripUpdates } from "../support/liveFeeds";
import {
  choosePlace,
  getItineraryCards,
  getPlaceField,
  getPlanUrl,
  openPlacePicker,
  planJourney,
  pressPlan,
  SAMPLE_PLACES,
} from "./pages/planning";

const { bangor, botanic, stranmillis, sydenham } = SAMPLE_PLACES;

async function callPlan(search) {
  return (await callFunction(await createTestLogin(), "plan", search)).body.itineraries;
}

test(
  "plans between two stops with location denied",
  { tag: "@acceptance" },
  async ({ page, context }) => {
    await context.grantPermissions([]);
    await page.goto("/");
    const picker = await openPlacePicker(page, "From");
    await expect(picker.getByText("Main stations")).toBeVisible();
    await expect(page.getByText("Current location")).toBeHidden();
    await picker.getByRole("button", { name: "Back" }).click();

    const { itineraries } = await planJourney(page, "Stranmillis Village", "Cultra");
    expect(itineraries).toHaveLength(6);
    await page.setViewportSize({ width: 390, height: 1600 });
    await expect(getItineraryCards(page)).toHaveText(
      itineraries.map(() => /walk\d+(\.\d)? k?g CO₂ saved/),
    );
  },
);

test(
  "an accessible plan has short walks and no stop with steps",
  { tag: "@acceptance" },
  async ({ page }) => {
    await page.goto("/");
    await page.getByRole("switch", { name: "Accessibility" }).check();
    const { itineraries } = await planJourney(page, "Stranmillis Village", "Belfast City Airport");

    const { body } = await callFunction(await createTestLogin(), "findNearbyPlaces", {
      bbox: [-6.05, 54.54, -5.8, 54.66],
      limit: 500,
    });
    const idsWithSteps = body.places
      .filter(({ stepFree }) => stepFree === false)
      .map(({ id }) => id);
    expect(idsWithSteps).toContain(sydenham.id);
    for (const leg of itineraries.flatMap(({ legs }) => legs)) {
      if (leg.mode === "walk") expect(leg.distanceKm).toBeLessThanOrEqual(0.4);
      expect(idsWithSteps).not.toContain(leg.fromPlaceId);
      expect(idsWithSteps).not.toContain(leg.toPlaceId);
    }
    await expect(getItineraryCards(page).first()).toContainText("Step-free access not confirmed");
  },
);

test(
  "an eleventh search drops the oldest recent one",
  { tag: "@acceptance" },
  async ({ page, clock }) => {
    const recents = Array.from({ length: 10 }, (_, index) => ({
      id: crypto.randomUUID(),
      from: botanic,
      to: buildPlace(`Stop ${index}`),
      searchedAt: formatInstant(clock.startMs - index * HOUR_MS),
    }));
    await page.addInitScript(
      (text) => (localStorage["thonder:recents"] ??= text),
      JSON.stringify({ formatVersion: 1, data: { recents } }),
    );
    await page.goto("/");
    const rows = page.getByTestId("recent-search");
    await expect(rows).toHaveCount(10);

    await planJourney(page, "Lisburn", "Portrush");
    await page.goto("/");
    await expect(rows).toHaveText([
      "Lisburn to Portrush",
      ...recents.slice(0, 9).map(({ to }) => `Botanic to ${to.name}`),
    ]);
  },
);

test("a stranger plans from the suggestions, pages the results and reads the stops", async ({
  page,
}) => {
  await page.goto("/");
  await page.getByRole("button", { name: /^Bangor/ }).click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^Belfast Grand Central/ })
    .click();
  const firstTimes = getItineraryCards(page).first().getByText(/–/);
  const initialTimes = await firstTimes.textContent();

  await page.getByRole("button", { name: "Earlier" }).click();
  await expect(page.getByText("Departed").first()).toBeVisible();
  await page.getByRole("button", { name: "Later", exact: true }).click();
  await page.getByText(initialTimes).click();

  await page.getByRole("button", { name: /stops · /, expanded: false }).click();
  await expect(page.getByRole("button", { name: /stops · /, expanded: true })).toBeVisible();
  await expect(page.getByRole("group", { name: /^\d\d:\d\d, Holywood$/ })).toBeVisible();
});

test("an itinerary link opens on a cold start, shows a delay and can be saved", async ({
  page,
  clock,
}) => {
  const search = {
    from: { ...stranmillis, name: "Café & Bar 100% #1" },
    to: bangor,
    time: formatInstant(clock.startMs),
  };
  const [itinerary] = await callPlan(search);
  await publishTripUpdates([[itinerary.legs.findLast(isTransitLeg), 120]]);
  await clock.advanceBy(MINUTE_MS / 2);

  await page.goto(getPlanUrl(search, itinerary.id));
  await expect(page.getByTestId("itinerary-timeline")).toContainText("2 min late");
  await page.getByRole("button", { name: "Save to recents" }).click();
  await expect(page.getByText("Saved to recents")).toBeVisible();
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await expect(page.getByTestId("recent-search")).toHaveText(["Café & Bar 100% #1 to Bangor"]);
});

test("a cancelled itinerary says so, and its link opens the current options", async ({
  page,
  clock,
}) => {
  const search = { from: botanic, to: bangor, time: formatInstant(clock.startMs + HOUR_MS) };
  const [itinerary] = await callPlan(search);
  await page.goto(getPlanUrl(search, itinerary.id));
  await expect(page.getByTestId("itinerary-timeline")).toBeVisible();

  await publishTripUpdates([[itinerary.legs.find(isTransitLeg), "cancelled"]]);
  await clock.advanceBy(MINUTE_MS);
  await expect(page.getByText("This journey has changed")).toBeVisible();

  await page.reload();
  await expect(page.getByText("That journey no longer runs as it did")).toBeVisible();
  await expect(getItineraryCards(page).first()).toBeVisible();
});

test("settings survive a restart and shape the next plan; cleared recents can be restored", async ({
  page,
}) => {
  await page.goto("/settings");
  await page.getByRole("switch", { name: "Accessibility by default" }).check();
  await page.getByRole("radio", { name: "2 km", exact: true }).check();

  await page.goto("/");
  await choosePlace(page, "From", "Botanic");
  await choosePlace(page, "To", "Lanyon Place");
  await page.getByRole("button", { name: "Swap From and To" }).click();
  await expect(getPlaceField(page, "From")).toContainText("Lanyon Place");
  await page.getByRole("checkbox", { name: "Coach" }).press("Space");
  const request = page.waitForRequest("**/europe-west2/plan");
  await pressPlan(page);
  expect((await request).postDataJSON()).toMatchObject({
    accessible: true,
    maxWalkMetres: 2000,
    modes: ["bus", "rail"],
  });

  await page.getByRole("button", { name: "Back", exact: true }).click();
  await page.getByRole("button", { name: "Settings" }).click();
  await page.getByRole("button", { name: "Clear recents" }).click();
  await expect(page.getByText("None saved")).toBeVisible();
  await page.getByRole("button", { name: "Undo" }).click();
  await expect(page.getByText("1 saved")).toBeVisible();
});

test("a park and ride return ends at the site where the car is", async ({ page }) => {
  const home = buildPlace("Ballynahinch Road", { kind: "address", lat: 54.5, lon: -5.89 });
  await page.goto(getPlanUrl({ from: home, to: botanic, modes: ["parkAndRide"] }));
  await getItineraryCards(page).first().click();
  const siteName = (await page.getByText(/^Park at /).textContent()).replace("Park at ", "");

  await page.getByRole("button", { name: "Plan the return" }).click();
  await expect(page.getByText(`Back to your car at ${siteName}`)).toBeVisible();
  const [response] = await Promise.all([
    page.waitForResponse("**/europe-west2/plan"),
    pressPlan(page),
  ]);
  const { itineraries } = await response.json();
  expect(new Set(itineraries.map(({ legs }) => legs.at(-1).carPark.name))).toEqual(
    new Set([siteName]),
  );
});
