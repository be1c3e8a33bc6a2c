import AxeBuilder from "@axe-core/playwright";
import { DAY_MS, formatInstant, HOUR_MS, MINUTE_MS } from "@thonder/domain";

import { expect, test } from "../support/e2eTest";
import { firestore } from "../support/serverClock";
import {
  deleteTravelUpdates,
  listOutboxStatuses,
  publishDisruptions,
  pushSender,
  sendDueAlerts,
} from "../support/travelUpdates";
import { openBoard } from "./pages/departures";
import { getItineraryCards, getPlanUrl, SAMPLE_PLACES } from "./pages/planning";

const getCards = (page) => page.getByTestId("disruption").filter({ visible: true });
const getNotices = (page) => page.getByTestId("disruption-notices").filter({ visible: true });
const pressButton = (page, name) => page.getByRole("button", { name }).click();

async function listSubscriptions() {
  const { docs } = await firestore.collection("alertSubscriptions").get();
  return docs.map((document) => ({ uid: document.id, ...document.data() }));
}

test.afterEach(deleteTravelUpdates);

test(
  "a minor disruption in quiet hours is listed, and not pushed",
  { tag: "@acceptance" },
  async ({ page, clock }) => {
    await page.goto("/updates");
    await pressButton(page, "Update preferences");
    await pressButton(page, /^Find a line/);
    await page.getByRole("textbox").fill("261");
    await pressButton(page, "Follow all 3");
    await pressButton(page, "Done");
    await page.getByRole("switch", { name: /^Push alerts/ }).click();
    await page.getByRole("switch", { name: /^Quiet hours/ }).click();
    await pressButton(page, "Quiet until: 07:00");
    await page.getByRole("combobox", { name: "Hour" }).selectOption("09");
    await pressButton(page, "Done");
    await expect.poll(listSubscriptions).toMatchObject([
      {
        followedLines: ["GLE:261", "GLE:261a", "GLE:X261"],
        quietStart: "22:00",
        quietEnd: "09:00",
      },
    ]);
    const [{ uid }] = await listSubscriptions();

    await publishDisruptions({ id: "works", title: "Roadworks at Augher", lines: ["GLE:X261"] });
    await expect.poll(() => listOutboxStatuses(uid), { timeout: 30_000 }).toEqual(["held"]);
    await clock.advanceBy(MINUTE_MS);
    await sendDueAlerts();
    await pressButton(page, "Back");
    await expect(getCards(page)).toHaveText([/Minor disruption.*Roadworks at Augher/]);
    expect(await pushSender.listSentAlerts(uid)).toEqual([]);
    await expect(page.getByTestId("notification")).toHaveCount(0);

    await test.step("the held alert arrives when quiet hours end, and opens its disruption", async () => {
      await clock.advanceBy(HOUR_MS);
      await sendDueAlerts();
      await clock.advanceBy(MINUTE_MS);
      await page.getByTestId("notification").getByText("Roadworks at Augher").click();
      await expect(page).toHaveURL("/update/works");
    });
  },
);

test("with no operator data, no service is called good", async ({ page }) => {
  await page.goto("/updates");
  await expect(page.getByText("No information from operators")).toBeVisible();
  await expect(page.getByRole("checkbox", { name: /: No information$/ })).toHaveCount(6);
});

test("a line followed from a board comes first, is counted until read, and can be filtered", async ({
  page,
}) => {
  await publishDisruptions(
    { id: "flood", title: "Flooding", severity: "severe", lines: ["MET:8A"] },
    { id: "leaves", title: "Slippery rails", body: "<p>Allow <b>extra</b> time &amp; care.</p>" },
  );
  await openBoard(page, "sample:cultra");
  await expect(getNotices(page)).toHaveText(["Slippery rails"]);
  await page.getByRole("checkbox", { name: "Follow NI Railways Bangor" }).click();
  await pressButton(page, "Back");
  await page.getByRole("tab", { name: "Updates, 1 unread" }).click();
  await expect(getCards(page)).toHaveText([/New.*Slippery rails/, /Flooding/]);
  await expect(page.getByRole("checkbox", { name: "City bus: Severe disruption" })).toBeVisible();

  await pressButton(page, "Line: All lines");
  await page.getByRole("radio", { name: "Metro 8A" }).click();
  await expect(getCards(page)).toHaveText([/Flooding/]);
  await pressButton(page, "Operator: All operators");
  await page.getByRole("radio", { name: "NI Railways" }).click();
  await expect(getCards(page)).toHaveText([/Slippery rails/]);

  await getCards(page).click();
  await expect(page.getByText("Allow extra time & care.", { exact: true })).toBeVisible();
  await pressButton(page, "Back");
  await expect(page.getByRole("tab", { name: "Updates", exact: true })).toBeVisible();
});

test("results and legs show only the disruptions that apply to them", async ({ page, clock }) => {
  await publishDisruptions(
    { id: "lift", title: "Lift broken at Bangor", stops: ["sample:bangor"] },
    { id: "passed", title: "Ramp closed at Cultra", stops: ["sample:cultra"] },
    { id: "later", title: "Works tomorrow", validFrom: formatInstant(clock.startMs + DAY_MS) },
  );
  await page.goto(getPlanUrl({ from: SAMPLE_PLACES.botanic, to: SAMPLE_PLACES.bangor }));
  await expect(getNotices(page).first()).toHaveText("Lift broken at Bangor");
  await getItineraryCards(page).first().click();
  await expect(getNotices(page)).toHaveText(["Lift broken at Bangor"]);
  await expect(page.getByRole("checkbox", { name: "Follow NI Railways Bangor" })).toBeVisible();
  await getNotices(page).click();
  await expect(page.getByRole("heading", { name: "Affected stops" })).toBeVisible();
});

test("a link opens an update, which stays readable offline", async ({ page }) => {
  await publishDisruptions({ id: "strike", title: "Rail strike", lines: [], operators: ["NIR"] });
  await page.goto("/update/withdrawn");
  await expect(page.getByText("This update has ended")).toBeVisible();
  await pressButton(page, "See all updates");
  await expect(getCards(page)).toHaveText([/All NI Railways services/]);
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem("thonder:queryCache") ?? ""))
    .toContain("Rail strike");

  await page.route("**/europe-west2/**", (route) => route.abort());
  await page.goto("/update/strike");
  await expect(page.getByRole("heading", { name: "Rail strike" })).toBeVisible();
  await expect(page.getByText(/^Last updated 08:0\d$/).filter({ visible: true })).toBeVisible();
});
