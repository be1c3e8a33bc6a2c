import AxeBuilder from "@axe-core/playwright";

import { listLayoutFaults } from "../screens/listLayoutFaults";
import { setColorScheme } from "../screens/setColorScheme";
import { visitScreens } from "../screens/visitScreens";
import { expect, test } from "../support/e2eTest";
import { deleteTravelUpdates } from "../support/travelUpdates";
import { getPlaceField } from "./pages/planning";

/** Legacy mode skips the extra page that axe opens for cross-origin frames; the app has none. */
async function listViolations(builder) {
  const { violations } = await builder.setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test.use({ viewport: { width: 320, height: 844 } });
test.afterEach(deleteTravelUpdates);

test("every screen passes axe in both themes, fits 320 px and has 44 px targets", async ({
  page,
  clock,
}) => {
  test.setTimeout(480_000);
  const createBuilder = () => new AxeBuilder({ page }).options({ resultTypes: ["violations"] });

  await visitScreens(page, clock, async (name) => {
    expect.soft(await listLayoutFaults(page), `${name}, layout`).toEqual([]);
    expect.soft(await listViolations(createBuilder()), `${name}, light`).toEqual([]);
    // A theme changes only colours.
    await setColorScheme(page, "dark");
    const contrastBuilder = createBuilder().withRules("color-contrast");
    expect.soft(await listViolations(contrastBuilder), `${name}, dark`).toEqual([]);
    await setColorScheme(page, "light");
  });
});

test("keyboard focus enters a sheet, returns from it, and skips inactive tabs", async ({
  page,
}) => {
  await page.goto("/");
  const toField = getPlaceField(page, "To");
  await toField.press("Enter");
  await expect(page.getByRole("textbox")).toBeFocused();
  await page.keyboard.type("cultra");
  await expect(page.getByRole("button", { name: /^Cultra/ }).first()).toBeVisible();
  await page.keyboard.press("Enter");
  await expect(toField).toContainText("Cultra");
  await expect(toField).toBeFocused();

  const timeField = page.getByRole("button", { name: "Depart at: Now" });
  await timeField.press("Enter");
  await expect(page.getByRole("button", { name: "Close" })).toBeFocused();
  await page.keyboard.press("Escape");
  await expect(timeField).toBeFocused();

  await page.getByRole("tab", { name: "Wallet" }).press("Enter");
  await page.getByRole("button", { name: "Buy" }).press("Shift+Tab");
  await expect(page.locator("[aria-hidden=true] :focus")).toHaveCount(0);
});
