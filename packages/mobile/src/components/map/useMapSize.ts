import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import type { MapSize } from "./mapModel";

/** Returns a view's size, null until it is laid out, and the `onLayout` handler that measures it. */
export function useMapSize(): [MapSize | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<MapSize | null>(null);
  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A hidden screen reports an empty layout.
    if (layout.width > 0 && layout.height > 0)
      setSize({ width: layout.width, height: layout.height });
  };
  return [size, handleLayout];
}
