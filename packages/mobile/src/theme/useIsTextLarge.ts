import { useFontScale } from "./useFontScale";
import { useLayoutWidths } from "./useLayoutWidths";

/** The width, at the default text size, below which text has no room beside other text. */
const MIN_TWO_COLUMN_WIDTH = 280;

/** Returns whether the system's text size calls for stacked layouts. */
export function useIsTextLarge(): boolean {
  return useLayoutWidths().columnWidth / useFontScale() < MIN_TWO_COLUMN_WIDTH;
}
