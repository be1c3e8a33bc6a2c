import { useEffect } from "react";

import { useIsScreenActive } from "@/hooks/useIsScreenActive";
import { useServices } from "@/services/ServicesContext";

/** Keeps the screen bright and awake while the caller is mounted, focused and in the foreground. */
export function useScanMode(): void {
  const { display } = useServices();
  const isScreenActive = useIsScreenActive();
  useEffect(() => {
    if (!isScreenActive) return undefined;
    display.setScanMode(true);
    return () => display.setScanMode(false);
  }, [display, isScreenActive]);
}
