import { Platform, useWindowDimensions } from "react-native";

import { MAX_COLUMN_WIDTH, MAX_PHONE_WIDTH } from "./tokens";

interface LayoutWidths {
  /** The background, the tab bar and the map. */
  frameWidth: number;
  /** The content, which is centred in the frame. */
  columnWidth: number;
  /** The space on each side of the column. */
  sideWidth: number;
}

/** The app fills a phone or a tablet, and is as wide as a phone in a desktop browser. */
export function useLayoutWidths(): LayoutWidths {
  const { width, height } = useWindowDimensions();
  const isDesktop = Platform.OS === "web" && width > height;
  const frameWidth = isDesktop ? Math.min(width, MAX_PHONE_WIDTH) : width;
  const columnWidth = Math.min(frameWidth, MAX_COLUMN_WIDTH);
  return { frameWidth, columnWidth, sideWidth: (frameWidth - columnWidth) / 2 };
}
