import { DAY_MS, formatInstant, MINUTE_MS, REQUEST_TIMEOUT_MS } from "@thonder/domain";

import { buildPlace } from "../app/buildPlace";
import { expect, test } from "../support/e2eTest";
import { serverClock } from "../support/serverClock";
import {
  choosePlace,
  getItineraryCards,
  getPlaceField,
  getPlanUrl,
  pressPlan,
  SAMPLE_PLACES,
} from "./pages/planning";

const { bangor, botanic, sydenham } = SAMPLE_PLACES;
const PLAN_FUNCTION = "**/europe-west2/plan";
const RESULTS_URL = getPlanUrl({ from: botanic, to: bangor });

const pressRetry = (page) => page.getByRole("button", { name: "Retry" }).click();

test("Home explains a malformed link, an empty field and equal places", async ({ page }) => {
  await page.goto("/plan?from=%5B%22Ban");
  await expect(page.getByText("That link is incomplete or out of date")).toBeVisible();
  await pressPlan(page);
  await expect(page.getByRole("alert")).toHaveText("Choose where you're starting from.");

  await choosePlace(page, "From", "Botanic");
  await choosePlace(page, "To", "Botanic");
  await pressPlan(page);
  await expect(page.getByRole("alert")).toContainText("From and To are the same place");
});

test("the server's refusals are explained, and lead back to the form", async ({ page, clock }) => {
  await page.goto(getPlanUrl({ from: botanic, to: botanic }));
  await expect(page.getByText("From and To are the same")).toBeVisible();

  await page.goto(
    getPlanUrl({ from: botanic, to: bangor, time: formatInstant(clock.startMs + 61 * DAY_MS) }),
  );
  await expect(page.getByText("You can plan up to 60 days ahead.")).toBeVisible();
  await page.getByRole("button", { name: "Change search" }).click();
  await expect(getPlaceField(page, "To")).toContainText("Bangor");
});

test("an empty result gives its reason and a next step", async ({ page }) => {
  await page.goto(
    getPlanUrl({
      from: botanic,
      to: buildPlace("Paris", { kind: "address", lat: 48.85, lon: 2.35 }),
    }),
  );
  await expect(page.getByText("Paris is beyond the area that our services cover.")).toBeVisible();

  await page.goto(getPlanUrl({ from: sydenham, to: bangor, modes: ["rail"], accessible: true }));
  await expect(page.getByText("Sydenham isn't step-free.")).toBeVisible();
  await page.getByRole("button", { name: "Show all journeys" }).click();
  await expect(getItineraryCards(page).first()).toBeVisible();
});

test("failed sign-in, a 5xx, a Wi-Fi login page and a timeout each offer Retry", async ({
  page,
  clock,
}) => {
  await page.route("**/accounts:signUp*", (route) => route.abort());
  await page.goto(RESULTS_URL);
  await expect(page.getByText("You're offline")).toBeVisible();

  await page.route(PLAN_FUNCTION, (route) =>
    route.fulfill({ status: 503, body: "Service Unavailable" }),
  );
  await page.unroute("**/accounts:signUp*");
  await pressRetry(page);
  await expect(page.getByText("Something went wrong")).toBeVisible();

  await page.route(PLAN_FUNCTION, (route) =>
    route.fulfill({ contentType: "text/html", body: "<h1>Log in</h1>" }),
  );
  await pressRetry(page);
  await expect(page.getByText("If you're on public Wi-Fi")).toBeVisible();

  await page.route(PLAN_FUNCTION, () => {});
  await Promise.all([page.waitForRequest(PLAN_FUNCTION), pressRetry(page)]);
  await clock.advanceBy(REQUEST_TIMEOUT_MS);
  await expect(page.getByText("That took too long")).toBeVisible();

  await page.unroute(PLAN_FUNCTION);
  await clock.advanceBy(MINUTE_MS);
  await expect(getItineraryCards(page).first()).toBeVisible();
});

test("results stay on screen offline, and recover with the connection", async ({
  page,
  context,
}) => {
  await page.goto(RESULTS_URL);
  await expect(getItineraryCards(page).first()).toBeVisible();

  await context.setOffline(true);
  // The server clock moves later: a response still in flight would report it as clock skew.
  await context.clock.fastForward(2 * MINUTE_MS);
  await page.getByRole("button", { name: "Refresh" }).click();
  await expect(page.getByRole("status").filter({ hasText: "You're offline" })).toContainText(
    "Last updated 08:00",
  );
  await expect(getItineraryCards(page).first()).toBeVisible();

  await serverClock.advanceBy(2 * MINUTE_MS);
  await context.setOffline(false);
  // Allows for the next poll, in case cold emulator workers make the first attempt time out.
  await expect(page.getByText("Today, departing 08:02")).toBeVisible({ timeout: MINUTE_MS });
  await expect(page.getByText("You're offline")).toBeHidden();
});
