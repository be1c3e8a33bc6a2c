import type { Locator, Page } from "@playwright/test";

import { getDepartureRows, getFavouriteRows } from "../e2e/pages/departures";
import { getMarkers, getTrackingSheet, pressMarker } from "../e2e/pages/mapPage";
import { getItineraryCards, getPlaceField, pressPlan } from "../e2e/pages/planning";
import { getBarcode, getPayButton, getTicketCards } from "../e2e/pages/tickets";
import { connectTestSimulator } from "../support/liveFeeds";

type PageAction = (page: Page) => Promise<unknown>;

export interface ScreenScenario {
  name: string;
  /** Lead from the previous scenario's screen to this one. */
  actions: PageAction[];
  /** The content that loads last. */
  getReadyLocator: (page: Page) => Locator;
}

const getTopLayer = (page) => page.locator("main, [aria-modal]").last();
const findByRole = (role, name) => (page) =>
  getTopLayer(page).getByRole(role, { name, exact: true }).filter({ visible: true });
const findByText = (text) => (page) => getTopLayer(page).getByText(text).filter({ visible: true });
const findHeading = (name) => findByRole("heading", name);
const click = (getLocator) => (page) => getLocator(page).first().click();
const pressButton = (name) => click(findByRole("button", name));
const selectTab = (name) => click(findByRole("tab", new RegExp(`^${name}`)));
const typeText = (text) => (page) => getTopLayer(page).getByRole("textbox").fill(text);
const blockPlanRequests = (page) => page.route("**/europe-west2/plan", (route) => route.abort());
const goBack = pressButton("Back");

async function closeModal(page) {
  await page.keyboard.press("Escape");
  await page.locator("[aria-modal]").waitFor({ state: "detached" });
}

async function publishFeeds() {
  await (await connectTestSimulator()).publishFeeds();
}

function defineScenario(name, actions, getReadyLocator): ScreenScenario {
  return { name, actions, getReadyLocator };
}

/**
 * Every screen and sheet, in one visit without a reload. Earlier scenarios create the favourites,
 * the followed line and the pinned journey that later ones show.
 */
export const SCREEN_SCENARIOS = [
  defineScenario(
    "first-home",
    [publishFeeds, (page) => page.goto("/")],
    findHeading("Go to a main station"),
  ),
  defineScenario("stop-finder", [selectTab("Departures")], findByText(/^\d+ m$/)),
  defineScenario(
    "stop-board",
    [pressButton(/^Stranmillis Village/), pressButton("Add to favourites")],
    getDepartureRows,
  ),
  defineScenario(
    "station-board",
    [goBack, pressButton(/^Belfast Grand Central/), pressButton("Add to favourites")],
    findByText("signal fault"),
  ),
  defineScenario("trip", [click(getDepartureRows)], findByText("Your stop")),

  defineScenario(
    "place-suggestions",
    [goBack, goBack, selectTab("Plan"), click((page) => getPlaceField(page, "To"))],
    findHeading("Main stations"),
  ),
  defineScenario("place-search", [typeText("bangor")], findByText("Town")),
  defineScenario("home", [pressButton(/^Bangor, .*station/)], getFavouriteRows),
  defineScenario("time-picker", [pressButton("Depart at: Now")], findByRole("button", "Done")),
  defineScenario("results", [closeModal, pressPlan], findByText("day return")),
  defineScenario("itinerary", [click(getItineraryCards)], findByText(/Last way back|Ways back/)),
  defineScenario("journey-map", [pressButton(/map/i)], findByRole("button", "Close")),
  defineScenario(
    "home-with-journey",
    [closeModal, pressButton("Pin journey"), goBack, goBack],
    findByRole("button", /^Pinned journey/),
  ),
  defineScenario("pinned-journey", [pressButton(/^Pinned journey/)], findByText("day return")),
  defineScenario(
    "edit-favourites",
    [goBack, pressButton("Edit favourite stops")],
    findByText("Drag to reorder"),
  ),
  defineScenario(
    "no-journey",
    [
      goBack,
      click(findByRole("checkbox", "Bus")),
      click(findByRole("checkbox", "Rail")),
      pressPlan,
    ],
    findByRole("button", "Change search"),
  ),
  defineScenario(
    "offline",
    [goBack, click(findByRole("checkbox", "Bus")), blockPlanRequests, pressPlan],
    findByText("You're offline"),
  ),
  defineScenario("settings", [goBack, pressButton("Settings")], findHeading("Appearance")),
  defineScenario("about", [pressButton(/^About/)], findHeading("Privacy")),
  defineScenario("licences", [pressButton(/^Open-source licences/)], findByText("MIT licence")),

  defineScenario(
    "updates",
    [goBack, goBack, goBack, selectTab("Updates")],
    findHeading("Happening now"),
  ),
  defineScenario("update-filter", [pressButton("Line: All lines")], findHeading("Line")),
  defineScenario(
    "update",
    [closeModal, pressButton(/signal fault/), click(findByRole("checkbox", /^Follow/))],
    findByText("Following"),
  ),
  defineScenario(
    "update-preferences",
    [goBack, pressButton("Update preferences"), click(findByRole("switch", /^Quiet hours/))],
    findHeading("Suggested for you"),
  ),
  defineScenario(
    "line-search",
    [pressButton(/^Find a line/), typeText("261")],
    findByRole("button", "Follow all 3"),
  ),

  defineScenario("wallet", [goBack, goBack, selectTab("Wallet")], getTicketCards),
  defineScenario("used-ticket", [pressButton(/Holywood/)], findByRole("button", "Buy again")),
  defineScenario("ticket", [goBack, click(getTicketCards)], getBarcode),
  defineScenario("mark-as-used", [pressButton("Mark as used")], findByRole("button", "Cancel")),
  defineScenario("buy", [closeModal, pressButton("Add another passenger")], getPayButton),
  defineScenario("cheapest-ticket", [pressButton("Which is cheapest?")], findByText("What trips")),
  defineScenario(
    "station-picker",
    [closeModal, click((page) => getPlaceField(page, "To"))],
    findHeading("All stations"),
  ),

  // The map is last, because it slows every later screen where WebGL has no GPU.
  defineScenario("map", [publishFeeds, closeModal, goBack, goBack, selectTab("Map")], (page) =>
    getMarkers(page, /live position/),
  ),
  defineScenario("map-list", [pressButton("List what's on the map")], findHeading("On the map")),
  defineScenario(
    "dropped-pin",
    [closeModal, pressButton("Drop a pin at the centre")],
    findByText("Dropped pin · Belfast"),
  ),
  defineScenario(
    "bike-station",
    [(page) => pressMarker(page, /bike station,/)],
    findByText("Empty docks"),
  ),
  defineScenario("tracking", [(page) => pressMarker(page, /live position/)], (page) =>
    getTrackingSheet(page).getByText("Next stop"),
  ),
];
