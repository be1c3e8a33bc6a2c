import { createContext } from "react";

/** The distance in pixels from the top of the window to the top of the screens. */
export const ScreenOffsetContext = createContext(0);
