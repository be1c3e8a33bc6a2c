const TOGGLE_SELECTOR = "[role=checkbox], [role=radio], [role=switch], [role=tab]";

/** react-native-web handles the space bar only for the `button` role. */
export function activateControlOnSpace(event: KeyboardEvent): void {
  const { key, target } = event;
  if (key !== " " || !(target instanceof HTMLElement) || !target.matches(TOGGLE_SELECTOR)) return;
  event.preventDefault();
  target.click();
}
