import { useLayoutWidths } from "./useLayoutWidths";

const MIN_REGULAR_WIDTH = 360;

/** Returns whether the display is as narrow as the smallest phones. */
export function useIsNarrow(): boolean {
  return useLayoutWidths().columnWidth < MIN_REGULAR_WIDTH;
}
