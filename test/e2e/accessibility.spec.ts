import AxeBuilder from "@axe-core/playwright";

import { listLayoutFaults } from "../screens/listLayoutFaults";
import { setColorScheme } from "../screens/setColorScheme";
import { visitScreens } from "../screens/visitScreens";
import { expect, test } from "../support/e2eTest";
import { deleteTravelUpdates } from "../support/travelUpdates";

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
  test.slow();
  const createBuilder = () => new AxeBuilder({ page }).options({ resultTypes: ["violations"] });

  await visitScreens(page, clock.startMs, async (name) => {
    expect.soft(await listLayoutFaults(page), `${name}, layout`).toEqual([]);
    expect.soft(await listViolations(createBuilder()), `${name}, light`).toEqual([]);
    // A theme changes only colours.
    await setColorScheme(page, "dark");
    const contrastBuilder = createBuilder().withRules("color-contrast");
    expect.soft(await listViolations(contrastBuilder), `${name}, dark`).toEqual([]);
    await setColorScheme(page, "light");
  });
});
