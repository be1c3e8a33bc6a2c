import { expect, test } from "../support/e2eTest";
import { addFavouriteStop, getDepartureRows, getFavouriteRows } from "./pages/departures";
import { getItineraryCards } from "./pages/planning";

test(
  "a starred stop is on Home after a restart",
  { tag: "@acceptance" },
  async ({ page, context }) => {
    await addFavouriteStop(page, "sample:botanic");
    await page.close();

    const restartedPage = await context.newPage();
    await restartedPage.goto("/");
    await expect(restartedPage.getByRole("heading", { name: "Favourite stops" })).toBeVisible();
    await expect(getFavouriteRows(restartedPage)).toHaveText([/^Botanic.*(\d+ min|Due)/]);
  },
);

test("favourites are reordered by dragging or by a button, and a removal can be undone", async ({
  page,
}) => {
  await addFavouriteStop(page, "sample:botanic");
  await addFavouriteStop(page, "sample:cultra");
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Edit favourite stops" }).click();
  const rows = page.getByTestId("editable-favourite");

  await page.getByTestId("drag-handle").first().hover();
  const target = (await rows.last().boundingBox())!;
  await page.mouse.down();
  // The list scales a row once its drag has started.
  await expect
    .poll(async () => (await rows.first().boundingBox())!.width)
    .toBeGreaterThan(target.width);
  await page.mouse.move(target.x + 24, target.y + target.height, { steps: 12 });
  await page.mouse.up();
  await expect(rows).toHaveText([/^Cultra/, /^Botanic/]);

  await page.getByRole("button", { name: "Move Botanic up" }).click();
  await page.getByRole("button", { name: "Remove Botanic" }).click();
  await expect(rows).toHaveText([/^Cultra/]);
  await page.getByRole("button", { name: "Undo" }).click();
  await expect(rows).toHaveText([/^Botanic/, /^Cultra/]);
});

test("one tap plans from the current location to a favourite", async ({ page, context }) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: 54.5884, longitude: -5.9329 });
  await addFavouriteStop(page, "sample:cultra");
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("button", { name: "From: Current location" })).toBeVisible();

  await getFavouriteRows(page)
    .getByRole("button", { name: /^To here/ })
    .click();
  await expect(page.getByRole("heading", { name: "Current location to Cultra" })).toBeVisible();
  await expect(getItineraryCards(page).first()).toBeVisible();
});

test("a favourite follows its stop when a new timetable changes the id", async ({ page }) => {
  await addFavouriteStop(page, "sample:cultra");
  await page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) => name.endsWith("favourites"))!;
    localStorage.setItem(key, localStorage.getItem(key)!.replaceAll("sample:cultra", "sample:old"));
  });

  await page.goto("/stop/sample:old");
  await expect(getDepartureRows(page).first()).toBeVisible();
  await expect(page).toHaveURL(/cultra$/);
  await expect(page.getByRole("button", { name: "Remove from favourites" })).toBeVisible();
});
