import { resolveProjectPath } from "../../dev/launcher/resolveProjectPath";
import { expect, test } from "../support/e2eTest";
import { deleteTravelUpdates } from "../support/travelUpdates";
import { setColorScheme } from "./setColorScheme";
import { visitScreens } from "./visitScreens";

const SCENARIO_NAMES_BY_FILE = {
  "planning.png": ["home", "results", "itinerary", "station-board"],
  "live-and-tickets.png": ["tracking", "updates", "wallet", "ticket"],
};
const DARK_SCENARIO_NAME = "ticket";
const MONTAGE_STYLE = `
  div { display: flex; gap: 24px; width: max-content; padding: 24px; background: #D9DEE7 }
  img { border-radius: 32px }`;

/** Repeats the screenshot until two are equal, since a map draws its tiles over several frames. */
async function captureStableScreenshot(page) {
  let screenshot = "";
  await expect(async () => {
    const previousScreenshot = screenshot;
    screenshot = (await page.screenshot()).toString("base64");
    expect(screenshot === previousScreenshot).toBe(true);
  }).toPass({ intervals: [(await page.locator("canvas:visible").count()) > 0 ? 4000 : 400] });
  return screenshot;
}

test.afterEach(deleteTravelUpdates);

test("writes the README's pictures", async ({ page, clock }) => {
  test.slow();
  const scenarioNames = Object.values(SCENARIO_NAMES_BY_FILE).flat();
  const screenshots = new Map();
  await visitScreens(page, clock, async (name) => {
    if (!scenarioNames.includes(name)) return;
    await setColorScheme(page, name === DARK_SCENARIO_NAME ? "dark" : "light");
    await page.evaluate(() => document.activeElement.blur());
    await page.mouse.move(0, 0);
    await expect(page.getByRole("alert")).toBeHidden();
    screenshots.set(name, await captureStableScreenshot(page));
  });

  const montagePage = await page.context().newPage();
  for (const [fileName, names] of Object.entries(SCENARIO_NAMES_BY_FILE)) {
    const images = names.map(
      (name) => `<img src="data:image/png;base64,${screenshots.get(name)}">`,
    );
    await montagePage.setContent(`<style>${MONTAGE_STYLE}</style><div>${images.join("")}</div>`);
    await montagePage
      .locator("div")
      .screenshot({ path: resolveProjectPath("docs/images", fileName) });
  }
});
