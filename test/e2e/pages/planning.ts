import { expect, type Page } from "@playwright/test";
import type { Place } from "@thonder/domain";

import { buildPlace } from "../../app/buildPlace";

export function getPlaceField(page: Page, field: string) {
  return page.getByRole("button", { name: new RegExp(`^${field}: `) });
}

export async function openPlacePicker(page: Page, field: string) {
  await getPlaceField(page, field).click();
  return page.getByRole("dialog");
}

/** Searches for `name` in the "From" or "To" field, and picks the first result that matches. */
export async function choosePlace(
  page: Page,
  field: string,
  name: string,
  resultLabel = new RegExp(`^${name}`),
) {
  const picker = await openPlacePicker(page, field);
  await picker.getByRole("textbox").fill(name);
  await picker.getByRole("button", { name: resultLabel }).first().click();
}

export async function pressPlan(page: Page) {
  await page.getByRole("button", { name: "Plan", exact: true }).click();
}

export function getItineraryCards(page: Page) {
  return page.getByRole("button", { name: /^Depart .*, arrive / });
}

/** Plans from Home and returns the body of the `plan` response. */
export async function planJourney(page: Page, fromName: string, toName: string) {
  await choosePlace(page, "From", fromName);
  await choosePlace(page, "To", toName);
  const response = page.waitForResponse("**/europe-west2/plan");
  await pressPlan(page);
  await expect(getItineraryCards(page).first()).toBeVisible();
  return (await response).json();
}

const encodePlace = ({ name, lat, lon, kind, id, category }: Place) =>
  JSON.stringify([name, lat, lon, kind, id, category]);

/** Returns a deep link to results or to one itinerary, in the format that shared links rely on. */
export function getPlanUrl(
  { from, to, ...options }: { from: Place; to: Place },
  itineraryId?: string,
) {
  const params = new URLSearchParams({ from: encodePlace(from), to: encodePlace(to), ...options });
  if (itineraryId === undefined) return `/plan?${params}`;
  params.set("id", itineraryId);
  return `/itinerary?${params}`;
}

function buildSamplePlace(id: string, kind: Place["kind"], name: string, lat: number, lon: number) {
  return buildPlace(name, { id: `sample:${id}`, kind, lat, lon });
}

export const SAMPLE_PLACES = {
  bangor: buildSamplePlace("bangor", "station", "Bangor", 54.6586, -5.6722),
  botanic: buildSamplePlace("botanic", "station", "Botanic", 54.5884, -5.9331),
  stranmillis: buildSamplePlace(
    "stranmillis-village-northbound",
    "stop",
    "Stranmillis Village",
    54.5795,
    -5.9365,
  ),
  sydenham: buildSamplePlace("sydenham", "station", "Sydenham", 54.6094, -5.8775),
};
