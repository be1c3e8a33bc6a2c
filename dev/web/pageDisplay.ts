import type { DisplayControl } from "@/services/DisplayControl";

/** A page cannot change the brightness, so this exposes the state as an attribute of `<html>`. */
export const pageDisplay: DisplayControl = {
  setScanMode(isEnabled) {
    document.documentElement.toggleAttribute("data-scan-mode", isEnabled);
  },
};
