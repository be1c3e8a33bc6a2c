import type { Page } from "@playwright/test";
import { addCalendarDays, DAY_MS, formatInstant, getRegionalDate } from "@thonder/domain";

import { seedWallet } from "../e2e/pages/tickets";
import { expect, test } from "../support/e2eTest";
import { connectTestSimulator } from "../support/liveFeeds";
import { buildTestTicket } from "../tickets/buildTestTicket";
import type { TestClock } from "./scenarioSteps";
import { SCREEN_SCENARIOS } from "./screenScenarios";

const STRANMILLIS_ROAD = { latitude: 54.5798, longitude: -5.9364 };

/** Returns an active, an upcoming, a used, an expired and a refunded ticket. */
function buildTickets(nowMs: number) {
  const today = getRegionalDate(nowMs);
  return [
    {
      travelDate: today,
      type: "dayReturn",
      origin: "Belfast Grand Central",
      destination: "Portrush",
      originStationId: "sample:grand-central",
      destStationId: "sample:portrush",
      barcodePayload: "Sample ticket, not for travel. ".repeat(4),
      amountMinor: 2510,
    },
    { travelDate: addCalendarDays(today, 3), amountMinor: 710 },
    {
      travelDate: addCalendarDays(today, -1),
      origin: "Holywood",
      destination: "Botanic",
      amountMinor: 380,
      status: "used",
      usedAt: formatInstant(nowMs - DAY_MS),
    },
    { travelDate: addCalendarDays(today, -4), origin: "Antrim", destination: "Coleraine" },
    { travelDate: addCalendarDays(today, -6), origin: "Lisburn", status: "refunded" },
  ].map((fields) => buildTestTicket({ type: "single", ...fields }));
}

/**
 * Adds disruptions and tickets as of `clock.startMs`, then calls `inspectScreen` once each
 * scenario has loaded. The caller deletes the disruptions.
 */
export async function visitScreens(
  page: Page,
  clock: TestClock,
  inspectScreen: (name: string) => Promise<void>,
) {
  await (await connectTestSimulator()).publishDisruptions();
  await seedWallet(page, buildTickets(clock.startMs), clock.startMs);
  await page.context().grantPermissions(["geolocation"]);
  await page.context().setGeolocation(STRANMILLIS_ROAD);
  await page.emulateMedia({ reducedMotion: "reduce" });

  for (const { name, actions, getReadyLocator } of SCREEN_SCENARIOS) {
    await test.step(name, async () => {
      for (const runAction of actions) await runAction(page, clock);
      await expect(getReadyLocator(page).first()).toBeVisible();
      await inspectScreen(name);
    });
  }
}
