import { createContext, use } from "react";
import { useWindowDimensions } from "react-native";

import { MAX_FONT_SCALE } from "./tokens";

/** The limit on the system's text size; a region that does not scroll lowers it. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Returns the factor by which body text is enlarged. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, use(MaxFontScaleContext));
}
