import AxeBuilder from "@axe-core/playwright";
import { formatInstant, HOUR_MS, MINUTE_MS } from "@thonder/domain";

import { expect, test } from "../support/e2eTest";
import {
  choosePlace,
  getItineraryCards,
  getPlaceField,
  getPlanUrl,
  planJourney,
  pressPlan,
  SAMPLE_PLACES,
} from "./pages/planning";

test.describe("in Belfast", () => {
  test.use({
    permissions: ["geolocation"],
    geolocation: { latitude: 54.58412, longitude: -5.93457 },
  });

  test("From defaults to the current location, which a URL carries only rounded", async ({
    page,
  }) => {
    await page.goto("/");
    await expect(getPlaceField(page, "From")).toContainText("Current location");
    const [searchRequest] = await Promise.all([
      page.waitForRequest("**/places?*"),
      choosePlace(page, "To", "Bangor"),
    ]);
    expect(searchRequest.url()).toMatch(/lat=54\.58&lon=-5\.93$/);

    await pressPlan(page);
    await expect(page.getByRole("heading", { name: "Current location to Bangor" })).toBeVisible();
    await expect(getItineraryCards(page).first()).toBeVisible();
  });
});

test.describe("in California", () => {
  test.use({ permissions: ["geolocation"], geolocation: { latitude: 37.33, longitude: -122.01 } });

  test("From stays empty with a note, and search ranks from Belfast", async ({ page }) => {
    await page.goto("/");
    await expect(page.getByText("You seem to be outside the area we cover")).toBeVisible();
    await expect(getPlaceField(page, "From")).toContainText("Choose a start");
    const [searchRequest] = await Promise.all([
      page.waitForRequest("**/places?*"),
      choosePlace(page, "To", "Bangor"),
    ]);
    expect(searchRequest.url()).toMatch(/lat=54\.6&lon=-5\.93$/);
  });
});

test.describe("in New York's time zone", () => {
  test.use({ timezoneId: "America/New_York" });

  test("the picker and the results use regional time, with the latest arrival first", async ({
    page,
    clock,
  }) => {
    await page.goto("/");
    await page.getByRole("button", { name: "Depart at: Now" }).click();
    await expect(page.getByRole("combobox", { name: "Hour" })).toHaveValue("08");
    await page.getByRole("combobox", { name: "Hour" }).selectOption("12");
    await page.getByRole("button", { name: "Done" }).click();
    await page.getByRole("radio", { name: "Arrive" }).check();

    const [request] = await Promise.all([
      page.waitForRequest("**/europe-west2/plan"),
      planJourney(page, "Botanic", "Cultra"),
    ]);
    expect(request.postDataJSON()).toMatchObject({
      time: formatInstant(clock.startMs + 4 * HOUR_MS),
      timeMode: "arrive",
    });
    await expect(page.getByText("Today, arriving by 12:00")).toBeVisible();
    await expect(getItineraryCards(page).first()).toHaveAccessibleName(/arrive (11:[3-5]\d|12:00)/);
  });
});

test("a device clock that is 20 minutes fast changes neither the search nor the countdown", async ({
  page,
  clock,
}) => {
  await page.clock.setSystemTime(clock.startMs + 20 * MINUTE_MS);
  await page.goto(getPlanUrl({ from: SAMPLE_PLACES.botanic, to: SAMPLE_PLACES.bangor }));
  await expect(page.getByText("Today, departing 08:00")).toBeVisible();
  await expect(getItineraryCards(page).first()).toHaveAccessibleName(
    /^Depart 08:0?(\d+),.* Leave in \1 min/,
  );
});

test("results pass axe, and keep times and line names whole at 200% text on 320 px", async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 700 });
  await page.goto(getPlanUrl({ from: SAMPLE_PLACES.stranmillis, to: SAMPLE_PLACES.bangor }));
  const card = getItineraryCards(page).first();
  await expect(card).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

  // A browser has no font scale, so the test doubles each text's size as a phone does.
  await page.locator("[dir=auto]").evaluateAll((elements) => {
    for (const element of elements) element.style.zoom = "2";
  });
  const texts = card.getByText(/^(\d\d:\d\d – \d\d:\d\d|8A|Bangor)$/);
  await expect(texts).toHaveCount(3);
  const brokenWords = await texts.evaluateAll((elements) =>
    elements.flatMap(({ firstChild: textNode }) =>
      [...textNode.data.matchAll(/\S+/g)].filter((word) => {
        const range = new Range();
        range.setStart(textNode, word.index);
        range.setEnd(textNode, word.index + word[0].length);
        return (
          range.getClientRects().length > 1 || range.getBoundingClientRect().right > innerWidth - 16
        );
      }),
    ),
  );
  expect(brokenWords).toEqual([]);
});
