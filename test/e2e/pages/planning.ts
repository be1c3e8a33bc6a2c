import { encodePlanSearch } from "../../../packages/mobile/src/lib/planLink";
import { expect } from "../../support/e2eTest";

export function getPlaceField(page, field) {
  return page.getByRole("button", { name: new RegExp(`^${field}: `) });
}

export async function openPlacePicker(page, field) {
  await getPlaceField(page, field).click();
  return page.getByRole("dialog");
}

/** Searches for `name` in the "From" or "To" field, and picks the first result that matches. */
export async function choosePlace(page, field, name, resultLabel = new RegExp(`^${name}`)) {
  const picker = await openPlacePicker(page, field);
  await picker.getByRole("textbox").fill(name);
  await picker.getByRole("button", { name: resultLabel }).first().click();
}

export async function pressPlan(page) {
  await page.getByRole("button", { name: "Plan", exact: true }).click();
}

export function getItineraryCards(page) {
  return page.getByRole("button", { name: /^Depart .*, arrive / });
}

/** Plans from Home and returns the body of the `plan` response. */
export async function planJourney(page, fromName, toName) {
  await choosePlace(page, "From", fromName);
  await choosePlace(page, "To", toName);
  const response = page.waitForResponse("**/europe-west2/plan");
  await pressPlan(page);
  await expect(getItineraryCards(page).first()).toBeVisible();
  return (await response).json();
}

/** Returns the deep link to the results of `search`, or to one of its itineraries. */
export function getPlanUrl(search, itineraryId) {
  const params = new URLSearchParams(
    encodePlanSearch({ time: null, modes: ["bus", "coach", "rail"], ...search }),
  );
  if (itineraryId === undefined) return `/plan?${params}`;
  params.set("id", itineraryId);
  return `/itinerary?${params}`;
}
