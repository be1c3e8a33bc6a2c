import { expect, test } from "../support/e2eTest";
import { openPlacePicker, planJourney } from "./pages/planning";

test("search waits for two characters and a pause, and a slow response never replaces a later one", async ({
  page,
  clock,
}) => {
  const searchTexts = [];
  let slowRoute;
  await page.route("**/places?*", (route) => {
    const searchText = new URL(route.request().url()).searchParams.get("q");
    searchTexts.push(searchText);
    if (searchText === "ba") slowRoute = route;
    else return route.continue();
  });
  await page.goto("/");
  const picker = await openPlacePicker(page, "To");
  await expect(picker.getByText("Main stations")).toBeVisible();
  const field = picker.getByRole("textbox");

  await field.fill("b");
  await clock.advanceBy(1000);
  await field.fill("ba");
  await expect.poll(() => searchTexts).toEqual(["ba"]);

  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  for (const text of ["ban", "bang", "bangor"]) {
    await field.fill(text);
    await page.clock.runFor(250);
  }
  await page.clock.resume();
  await expect(picker.getByRole("button", { name: /^Bangor West/ }).first()).toBeVisible();
  const expectedText = await picker.textContent();

  await slowRoute.continue();
  await (await slowRoute.request().response()).finished();
  await clock.advanceBy(1000);
  await expect(picker).toHaveText(expectedText);
  expect(searchTexts).toEqual(["ba", "bangor"]);
});

test("search accepts spellings of a name, and explains a former name", async ({ page }) => {
  await page.goto("/");
  const picker = await openPlacePicker(page, "To");
  for (const text of ["st annes", "Saint Anne's", "St Anne’s"]) {
    await picker.getByRole("textbox").fill(text);
    await expect(
      picker.getByRole("button", { name: /^St Anne's Cathedral/ }).first(),
    ).toBeVisible();
    await picker.getByRole("button", { name: "Clear text" }).click();
  }
  await picker.getByRole("textbox").fill("Yorkgate");
  await expect(picker.getByText("Yorkgate has been renamed York Street")).toBeVisible();
});

test("offline, search shows only saved places", async ({ page, context }) => {
  await page.goto("/");
  await planJourney(page, "Botanic", "Cultra");
  await page.getByRole("button", { name: "Back", exact: true }).click();

  await context.setOffline(true);
  await expect(page.getByText("Last updated 08:00")).toBeVisible();
  const picker = await openPlacePicker(page, "To");
  await picker.getByRole("textbox").fill("bangor");
  await expect(picker.getByText("You're offline")).toBeVisible();
  await expect(picker.getByRole("button", { name: /, / })).toHaveText([/^Cultra/, /^Botanic/]);
});
