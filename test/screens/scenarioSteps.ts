import type { Locator, Page, Route } from "@playwright/test";
import type { EndpointName } from "@thonder/domain";

import { connectTestSimulator } from "../support/liveFeeds";

export interface TestClock {
  startMs: number;
  advanceBy: (durationMs: number) => Promise<void>;
}

type PageAction = (page: Page, clock: TestClock) => Promise<unknown>;
type LocatorGetter = (page: Page) => Locator;
type TextPattern = string | RegExp;

interface ScreenScenario {
  name: string;
  /** Lead from the previous scenario's screen to this one. */
  actions: PageAction[];
  /** The content that loads last. */
  getReadyLocator: LocatorGetter;
}

const HANDLER_BY_FAULT = {
  noResponse: () => undefined,
  noConnection: (route: Route) => route.abort(),
};

export function defineScenario(
  name: string,
  actions: PageAction[],
  getReadyLocator: LocatorGetter,
): ScreenScenario {
  return { name, actions, getReadyLocator };
}

function getTopLayer(page: Page): Locator {
  return page.locator("main, [aria-modal]").last();
}

export function findByRole(
  role: Parameters<Page["getByRole"]>[0],
  name?: TextPattern,
): LocatorGetter {
  return (page) =>
    getTopLayer(page).getByRole(role, { name, exact: true }).filter({ visible: true });
}

export function findByText(text: TextPattern): LocatorGetter {
  return (page) => getTopLayer(page).getByText(text).filter({ visible: true });
}

export function findHeading(name: TextPattern): LocatorGetter {
  return findByRole("heading", name);
}

export function clickFirst(getLocator: LocatorGetter): PageAction {
  return (page) => getLocator(page).first().click();
}

export function pressButton(name: TextPattern): PageAction {
  return clickFirst(findByRole("button", name));
}

export function selectTab(name: string): PageAction {
  return clickFirst(findByRole("tab", new RegExp(`^${name}`)));
}

export function typeText(text: string): PageAction {
  return (page) => getTopLayer(page).getByRole("textbox").fill(text);
}

export const goBack = pressButton("Back");

export async function closeModal(page: Page): Promise<void> {
  await page.keyboard.press("Escape");
  await page.locator("[aria-modal]").waitFor({ state: "detached" });
}

export async function publishFeeds(): Promise<void> {
  await (await connectTestSimulator()).publishFeeds();
}

export function advanceClock(durationMs: number): PageAction {
  return (_page, clock) => clock.advanceBy(durationMs);
}

export function setOffline(isOffline: boolean): PageAction {
  return (page) => page.context().setOffline(isOffline);
}

/** Applies to every request to `endpointName` until `clearFaults`. */
export function injectFault(
  endpointName: EndpointName,
  fault: keyof typeof HANDLER_BY_FAULT,
): PageAction {
  return (page) =>
    page.route(new RegExp(`/europe-west2/${endpointName}\\b`), HANDLER_BY_FAULT[fault]);
}

export function clearFaults(page: Page): Promise<void> {
  return page.unrouteAll();
}
