// Expo transpiles only this file; the hook lets it import another TypeScript file.
import "tsx/cjs";
import type { ConfigContext, ExpoConfig } from "expo/config";

import { createPhoneConfig } from "../../packages/mobile/app.config";

export default function createDevelopmentConfig({ config }: ConfigContext): ExpoConfig {
  return createPhoneConfig(config as ExpoConfig, "../../packages/mobile/assets");
}
