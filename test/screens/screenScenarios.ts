import { LIVE_DATA_EXPIRY_MS, REQUEST_TIMEOUT_MS, VEHICLE_STALE_AFTER_MS } from "@thonder/domain";

import { getDepartureRows, getFavouriteRows } from "../e2e/pages/departures";
import { getMarkers, getTrackingSheet, pressMarker } from "../e2e/pages/mapPage";
import { getItineraryCards, getPlaceField, pressPlan } from "../e2e/pages/planning";
import { getBarcode, getPayButton, getTicketCards, payQuote } from "../e2e/pages/tickets";
import {
  advanceClock,
  clearFaults,
  clickFirst,
  closeModal,
  defineScenario,
  findByRole,
  findByText,
  findHeading,
  goBack,
  injectFault,
  pressButton,
  publishFeeds,
  selectTab,
  setOffline,
  typeText,
} from "./scenarioSteps";

/**
 * Every screen and sheet, each state of a ticket and a vehicle, and each shared loading, empty,
 * error and offline view, in one visit without a reload. Earlier scenarios create the favourites,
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
  defineScenario("trip", [clickFirst(getDepartureRows)], findByText("Your stop")),
  defineScenario("offline-board", [goBack, setOffline(true)], findByText("Last updated")),

  defineScenario(
    "place-suggestions",
    [setOffline(false), goBack, selectTab("Plan"), clickFirst((page) => getPlaceField(page, "To"))],
    findHeading("Main stations"),
  ),
  defineScenario("no-places", [typeText("qqqq")], findByText("No places found")),
  defineScenario("place-search", [typeText("bangor")], findByText(/^Town$/)),
  defineScenario("home", [pressButton(/^Bangor, .*station/)], getFavouriteRows),
  defineScenario("time-picker", [pressButton("Depart at: Now")], findByRole("button", "Done")),
  defineScenario("results", [closeModal, pressPlan], findByText("day return")),
  defineScenario(
    "itinerary",
    [clickFirst(getItineraryCards)],
    findByText(/Last way back|Ways back/),
  ),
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
      clickFirst(findByRole("checkbox", "Bus")),
      clickFirst(findByRole("checkbox", "Rail")),
      pressPlan,
    ],
    findByRole("button", "Change search"),
  ),
  defineScenario(
    "loading-results",
    [
      goBack,
      clickFirst(findByRole("checkbox", "Bus")),
      injectFault("plan", "noResponse"),
      pressPlan,
    ],
    findByRole("progressbar"),
  ),
  // `advanceClock` would first wait for the request to end.
  defineScenario(
    "timeout",
    [(page) => page.clock.fastForward(REQUEST_TIMEOUT_MS)],
    findByText("That took too long"),
  ),
  defineScenario(
    "settings",
    [goBack, clearFaults, pressButton("Settings")],
    findHeading("Appearance"),
  ),
  defineScenario("about", [pressButton(/^About/)], findHeading("Privacy")),
  defineScenario("licences", [pressButton(/^Open-source licences/)], findByText("MIT licence")),
  defineScenario("licence", [pressButton(/MIT licence/)], findByText("Website")),

  defineScenario(
    "updates",
    [goBack, goBack, goBack, goBack, selectTab("Updates")],
    findHeading("Happening now"),
  ),
  defineScenario("update-filter", [pressButton("Line: All lines")], findHeading("Line")),
  defineScenario(
    "update",
    [closeModal, pressButton(/signal fault/), clickFirst(findByRole("checkbox", /^Follow/))],
    findByText("Following"),
  ),
  defineScenario(
    "update-preferences",
    [goBack, pressButton("Update preferences"), clickFirst(findByRole("switch", /^Quiet hours/))],
    findHeading("Suggested for you"),
  ),
  defineScenario(
    "line-search",
    [pressButton(/^Find a line/), typeText("261")],
    findByRole("button", "Follow all 3"),
  ),

  defineScenario("wallet", [goBack, goBack, selectTab("Wallet")], getTicketCards),
  defineScenario("used-ticket", [pressButton(/Holywood/)], findByRole("button", "Buy again")),
  defineScenario("expired-ticket", [goBack, pressButton(/Expired/)], getBarcode),
  defineScenario("refunded-ticket", [goBack, pressButton(/Refunded/)], findByText("was refunded")),
  defineScenario("ticket", [goBack, clickFirst(getTicketCards)], getBarcode),
  defineScenario("mark-as-used", [pressButton("Mark as used")], findByRole("button", "Cancel")),
  defineScenario("buy", [closeModal, pressButton("Add another passenger")], getPayButton),
  defineScenario("cheapest-ticket", [pressButton("Which is cheapest?")], findByText("What trips")),
  defineScenario(
    "station-picker",
    [closeModal, clickFirst((page) => getPlaceField(page, "To"))],
    findHeading("All stations"),
  ),
  defineScenario(
    "declined-payment",
    [closeModal, (page) => payQuote(page, "Decline")],
    findByText("Payment declined"),
  ),
  // Without a response from `ticket`, neither purchase resolves while it is inspected.
  defineScenario(
    "pending-ticket",
    [injectFault("ticket", "noResponse"), (page) => payQuote(page, "Slow issuer")],
    findByText("Payment received"),
  ),
  defineScenario(
    "checking-payment",
    [
      pressButton("Add another passenger"),
      injectFault("pay", "noConnection"),
      (page) => payQuote(page),
    ],
    findByText("please don't pay again yet"),
  ),
  defineScenario("unconfirmed-wallet", [goBack, goBack, goBack], findByText("Confirming")),

  // The map is last, because it slows every later screen where WebGL has no GPU.
  defineScenario("map", [clearFaults, publishFeeds, selectTab("Map")], (page) =>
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
  defineScenario("stale-vehicle", [advanceClock(VEHICLE_STALE_AFTER_MS)], findByText("No signal")),
  defineScenario(
    "tracking-ended",
    [advanceClock(LIVE_DATA_EXPIRY_MS - VEHICLE_STALE_AFTER_MS)],
    findHeading("Tracking ended"),
  ),
];
