import { formatInstant, getRegionalDate, HOUR_MS, isTransitLeg, MINUTE_MS } from "@thonder/domain";

import { buildPlace } from "../app/buildPlace";
import { expect, test } from "../support/e2eTest";
import { OVERLAY_CACHE_TTL_MS, publishTripUpdates } from "../support/liveFeeds";
import { buildTestTicket } from "../tickets/buildTestTicket";
import { getItineraryCards, getPlanUrl, openPlacePicker, SAMPLE_PLACES } from "./pages/planning";
import { seedWallet } from "./pages/tickets";

const { bangor, botanic } = SAMPLE_PLACES;
const enniskillen = buildPlace("Enniskillen", {
  id: "sample:enniskillen",
  lat: 54.344,
  lon: -7.633,
});
const belcoo = buildPlace("Belcoo", { id: "sample:belcoo", lat: 54.297, lon: -7.872 });
/** The first journey to Bangor leaves here at 08:22, for the 08:26 8A and the 08:37 train. */
const house = buildPlace("48 Stranmillis Road", {
  kind: "address",
  category: "house",
  lat: 54.5798,
  lon: -5.9364,
});

function getButton(page, name) {
  return page.getByRole("button", { name });
}

async function openResults(page, search) {
  const response = page.waitForResponse("**/europe-west2/plan");
  await page.goto(getPlanUrl(search));
  return (await (await response).json()).itineraries;
}

/** Returns the transit legs of the itinerary that it opens. */
async function openFirstItinerary(page, search) {
  const [{ legs }] = await openResults(page, search);
  await getItineraryCards(page).first().click();
  return legs.filter(isTransitLeg);
}

async function pickPlace(page, text, resultLabel = new RegExp(`^${text}`)) {
  await page.getByRole("dialog").getByRole("textbox").fill(text);
  await getButton(page.getByRole("dialog"), resultLabel).first().click();
}

test.describe("journey assistance", { tag: "@journey-assistance" }, () => {
  test("last way back: loads after the results, warns, and plans the return", async ({ page }) => {
    const heldRoute = new Promise((resolve) =>
      page.route("**/findLastJourney", resolve, { times: 1 }),
    );
    await openResults(page, { from: enniskillen, to: belcoo });
    await expect(getItineraryCards(page)).toHaveCount(4);
    await (await heldRoute).continue();
    await expect(getButton(page, "Last way back today: 17:00")).toBeVisible();
    const warnedCard = page.getByTestId("itinerary-card").filter({ hasText: "No way back" });
    await expect(warnedCard).toContainText("17:40 – 18:04");

    await getItineraryCards(warnedCard).click();
    await expect(getButton(page, "No way back today after you arrive")).toContainText(
      "leaves at 17:00",
    );
    await page.goBack();
    await getItineraryCards(page).first().click();
    await expect(page.getByTestId("itinerary-timeline")).toBeVisible();
    await getButton(page, "Last way back today: 17:00").click();
    await expect(page.getByRole("heading", { name: "Belcoo to Enniskillen" })).toBeVisible();
    await expect(getItineraryCards(page).first()).toContainText("17:00 – 17:24");
  });

  test("saved journey: counts down, opens offline, follows live times and clears itself", async ({
    page,
    clock,
  }) => {
    const [, train] = await openFirstItinerary(page, { from: house, to: bangor });
    await getButton(page, "Pin journey").click();
    await expect(page.getByText("Pinned to the Plan tab")).toBeVisible();

    await page.route("**/europe-west2/**", (route) => route.abort());
    await page.goto("/");
    const card = page.getByTestId("saved-journey");
    await expect(card).toContainText(/Leave in 2[12] min/);
    await card.click();
    await expect(page.getByText("You're offline").last()).toBeVisible();
    await expect(page.getByTestId("itinerary-timeline")).toContainText("Botanic");
    await page.goBack();
    await expect(card).toContainText("Last updated 08:0");
    await page.unrouteAll();

    await clock.advanceBy(HOUR_MS + 2 * MINUTE_MS);
    await expect(card).not.toContainText("Last updated");
    await publishTripUpdates([[train, 6 * 60]]);
    await clock.advanceBy(MINUTE_MS);
    await expect(card).toContainText(/6 min late.*\d stops left.*Get off at Bangor, 09:14/s);

    await clock.advanceBy(45 * MINUTE_MS);
    await expect(card).toHaveCount(0);
  });

  test("if the change fails: prices a tight change, and replans a broken one", async ({
    page,
    clock,
  }) => {
    const [{ legs }] = await openResults(page, { from: house, to: bangor });
    const bus = legs.find(isTransitLeg);
    await publishTripUpdates([[bus, 2 * 60]]);
    await clock.advanceBy(OVERLAY_CACHE_TTL_MS);
    await getButton(page, "Refresh").click();
    await expect(page.getByText("Tight change · next one 30 min later")).toHaveCount(1);
    await getItineraryCards(page).first().click();
    await expect(page.getByTestId("itinerary-timeline")).toContainText("09:07 train from Botanic");
    await getButton(page, "Pin journey").click();

    await clock.advanceBy(25 * MINUTE_MS);
    await publishTripUpdates([[bus, 12 * 60]]);
    await clock.advanceBy(OVERLAY_CACHE_TTL_MS);
    await page.goto("/");
    const card = page.getByTestId("saved-journey");
    await expect(card.getByRole("alert")).toHaveText(
      "You're likely to miss the 08:37 train at Botanic",
    );
    await getButton(page, "Plan again from Shaftesbury Square").click();
    await expect(page.getByRole("heading", { name: "Shaftesbury Square to Bangor" })).toBeVisible();
    await expect(page.getByText("Today, departing 08:43")).toBeVisible();

    await getItineraryCards(page).first().click();
    await getButton(page, "Pin journey").click();
    await expect(card).toContainText("Shaftesbury Square to Bangor");
  });

  test("leave reminder: allows for a ticket, states the timetable, and ends with its journey", async ({
    page,
    clock,
  }) => {
    await seedWallet(
      page,
      [buildTestTicket({ travelDate: getRegionalDate(clock.startMs) })],
      clock.startMs,
    );
    const time = formatInstant(clock.startMs + 30 * MINUTE_MS);
    await openFirstItinerary(page, { from: botanic, to: bangor, modes: "rail", time });
    await getButton(page, "Remind me").click();
    await expect(getButton(page, "Reminder 08:27")).toBeVisible();
    await getButton(page, "Unpin").press("Enter");
    await page.goBack();
    await getItineraryCards(page).nth(1).click();
    await getButton(page, "Remind me").press("Enter");
    await expect(page.getByText("That allows 5 min to collect your ticket.")).toBeVisible();

    await clock.advanceBy(57 * MINUTE_MS);
    const notification = page.getByTestId("notification");
    await expect(notification).toContainText(
      /Time to leave for Bangor.*Timetabled: 09:07 train from Botanic.*Collect your ticket/,
    );
    await notification.getByText("Time to leave").click();
    await expect(page.getByTestId("journey-progress")).toContainText(/Leave in (9|10) min/);
  });

  test("share: hides Home, and the link opens the journey or says why not", async ({
    page,
    context,
    clock,
  }) => {
    await context.grantPermissions(["clipboard-read", "clipboard-write"]);
    await page.goto("/");
    await getButton(page, "Add home").click();
    await pickPlace(page, house.name);
    const [, train] = await openFirstItinerary(page, { from: house, to: bangor });
    await getButton(page, "Share journey").click();
    await expect(page.getByText("Copied")).toBeVisible();
    const text = await page.evaluate(() => navigator.clipboard.readText());
    const url = text.split("\n").at(-1);
    expect(text).toMatch(/^Ulster Museum to Bangor\n.*08:26 8A bus.*08:37 train from Botanic/s);
    expect(text + Buffer.from(new URL(url).searchParams.get("shared"), "base64url")).not.toMatch(
      /Stranmillis|54\.5798/,
    );

    await page.goto(url);
    await expect(page.getByRole("heading", { name: "08:26 – 09:08" })).toBeVisible();
    await publishTripUpdates([[train, "cancelled"]]);
    await clock.advanceBy(OVERLAY_CACHE_TTL_MS);
    await page.goto(url);
    await expect(page.getByText("That journey no longer runs as it did")).toBeVisible();
    await expect(getItineraryCards(page).first()).toBeVisible();
    await page.goto(url.slice(0, -40));
    await expect(page.getByText("That link is incomplete or out of date")).toBeVisible();
  });

  test("own pace and places: settings shape the plan, Work is one tap, and results are tagged", async ({
    page,
    context,
  }) => {
    await context.grantPermissions(["geolocation"]);
    await context.setGeolocation({ latitude: house.lat, longitude: house.lon });
    await page.goto("/settings");
    await page.getByRole("radio", { name: "Slow" }).click();
    await page.getByRole("radio", { name: "10 min" }).click();
    await getButton(page, /^Work/).click();
    await pickPlace(page, "Enniskillen Bus Centre");

    await page.goto("/");
    await expect(getButton(page, "From: Current location")).toBeVisible();
    const response = page.waitForResponse("**/europe-west2/plan");
    await getButton(page, "Plan a journey to work").click();
    expect((await response).request().postDataJSON()).toMatchObject({
      to: { id: enniskillen.id },
      walkSpeedKph: 3,
      extraChangeMinutes: 10,
    });
    await expect(getItineraryCards(page).filter({ hasText: "Fastest" }).first()).toContainText(
      "X261",
    );
  });

  test("former names: each finds today's station and says what happened", async ({ page }) => {
    await page.goto("/");
    const picker = await openPlacePicker(page, "To");
    for (const [text, expectedNote] of [
      ["Belfast Central", "Belfast Central has been renamed Lanyon Place"],
      [
        "Great Victoria Street station",
        "Great Victoria Street station has been replaced by Belfast Grand Central",
      ],
      ["Europa", "Europa Buscentre has been replaced by Belfast Grand Central"],
      ["Yorkgate", "Yorkgate has been renamed York Street"],
    ]) {
      await picker.getByRole("textbox").fill(text);
      await expect(picker.getByText(expectedNote)).toBeVisible();
    }
  });
});
