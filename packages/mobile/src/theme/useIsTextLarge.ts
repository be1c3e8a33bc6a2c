import { useWindowDimensions } from "react-native";

import { MAX_COLUMN_WIDTH } from "./tokens";

/** The width, at the default text size, below which text has no room beside other text. */
const MIN_TWO_COLUMN_WIDTH = 280;

/** Returns whether the system's text size calls for stacked layouts. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, MAX_COLUMN_WIDTH) / fontScale < MIN_TWO_COLUMN_WIDTH;
}
