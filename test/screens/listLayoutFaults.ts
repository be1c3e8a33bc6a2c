import type { Page } from "@playwright/test";

const MIN_TARGET_PX = 44;
const CONTROL_SELECTOR =
  "button, input, a, [role=button], [role=link], [role=checkbox], [role=radio], [role=switch], [role=tab]";
/** Covered screens are hidden, and a map extends past the viewport by design. */
const EXCLUDED_SELECTOR = "[aria-hidden=true] *, .maplibregl-map *";

function locateVisible(page: Page, selector: string) {
  return page.locator(`:is(${selector}):not(${EXCLUDED_SELECTOR})`).filter({ visible: true });
}

function listSmallTargets(page: Page) {
  return locateVisible(page, CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map((control) => `target under ${minSize} px: ${control.ariaLabel ?? control.innerText}`),
    MIN_TARGET_PX,
  );
}

/** The app's column clips its content, so the page's own scroll width would show nothing. */
function listOverflowingElements(page: Page) {
  return locateVisible(page, `[dir=auto], ${CONTROL_SELECTOR}`).evaluateAll((elements) =>
    elements
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        const isTextClipped =
          element.dir === "auto" && element.scrollWidth > element.clientWidth + 1;
        return left < 0 || right > window.innerWidth || isTextClipped;
      })
      .map((element) => `horizontal overflow: ${element.ariaLabel ?? element.innerText}`),
  );
}

export async function listLayoutFaults(page: Page) {
  return [...(await listSmallTargets(page)), ...(await listOverflowingElements(page))];
}
