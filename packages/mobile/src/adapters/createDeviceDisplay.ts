import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from "expo-brightness";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";

import type { DisplayControl } from "@/services/DisplayControl";

const KEEP_AWAKE_TAG = "scanMode";

export function createDeviceDisplay(): DisplayControl {
  let previousBrightness: number | null = null;
  // Changes run in order, so that the raised level is never read back as the traveller's own.
  let changeQueue: Promise<unknown> = Promise.resolve();

  async function raiseBrightness(): Promise<void> {
    previousBrightness ??= await getBrightnessAsync();
    await setBrightnessAsync(1);
  }

  async function restoreBrightness(): Promise<void> {
    if (previousBrightness === null) return;
    // Android overrides the level per activity; setting the old value would keep that override.
    await (Platform.OS === "android"
      ? restoreSystemBrightnessAsync()
      : setBrightnessAsync(previousBrightness));
    previousBrightness = null;
  }

  return {
    setScanMode(isEnabled) {
      // A failure leaves the barcode readable at the current level, so it is not reported.
      changeQueue = changeQueue.then(() =>
        Promise.allSettled(
          isEnabled
            ? [raiseBrightness(), activateKeepAwakeAsync(KEEP_AWAKE_TAG)]
            : [restoreBrightness(), deactivateKeepAwake(KEEP_AWAKE_TAG)],
        ),
      );
    },
  };
}
