import { DAY_MS, formatInstant } from "@thonder/domain";

import { buildPlace } from "../app/buildPlace";
import { expect, test } from "../support/e2eTest";
import {
  choosePlace,
  getItineraryCards,
  getPlaceField,
  getPlanUrl,
  pressPlan,
  SAMPLE_PLACES,
} from "./pages/planning";

const { bangor, botanic, sydenham } = SAMPLE_PLACES;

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

test("a failed anonymous sign-in reads as offline, and Retry signs in", async ({ page }) => {
  await page.route("**/accounts:signUp*", (route) => route.abort());
  await page.goto(getPlanUrl({ from: botanic, to: bangor }));
  await expect(page.getByText("You're offline").filter({ visible: true })).toBeVisible();

  await page.unroute("**/accounts:signUp*");
  await page.getByRole("button", { name: "Retry" }).click();
  await expect(getItineraryCards(page).first()).toBeVisible();
});

test("a first launch without a connection says so, and Retry lists the main stations", async ({
  page,
}) => {
  await page.route("**/europe-west2/**", (route) => route.abort());
  await page.goto("/");
  await expect(page.getByText("You're offline")).toBeVisible();

  await page.unrouteAll();
  await page.getByRole("button", { name: "Retry" }).click();
  await expect(page.getByRole("heading", { name: "Go to a main station" })).toBeVisible();
});
