import type { ConfigContext, ExpoConfig } from "expo/config";
import { withDangerousMod, withEntitlementsPlist } from "expo/config-plugins";

import packageManifest from "./package.json";
import privacyManifests from "./privacyManifest.json";

const BRAND_COLOR = "#2453E0";

const MAPS_KEY_VARIABLES = {
  ios: "GOOGLE_MAPS_IOS_API_KEY",
  android: "GOOGLE_MAPS_ANDROID_API_KEY",
} as const;

/** Permissions that the native template or a library declares, and that the app never uses. */
const BLOCKED_PERMISSIONS = [
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.WRITE_SETTINGS",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  // From WorkManager, which react-native-maps uses only for cached tile overlays.
  "android.permission.FOREGROUND_SERVICE",
  // Launcher badge counts, from the ShortcutBadger dependency of expo-notifications.
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

/** Firebase Messaging declares these. It does not start without `android.googleServicesFile`. */
const REMOTE_PUSH_PERMISSIONS = [
  "android.permission.WAKE_LOCK",
  "com.google.android.c2dm.permission.RECEIVE",
];

/** Removes what expo-notifications adds for remote push. Local notifications need none of it. */
function withoutRemotePush(config: ExpoConfig): ExpoConfig {
  const blockedPermissions = [
    ...(config.android?.blockedPermissions ?? []),
    ...REMOTE_PUSH_PERMISSIONS,
  ];
  // Mods run in reverse order of registration, so this one follows those of `config.plugins`.
  return withEntitlementsPlist(
    { ...config, android: { ...config.android, blockedPermissions } },
    (modConfig) => {
      delete modConfig.modResults["aps-environment"];
      return modConfig;
    },
  );
}

/** The check is a mod, so it runs in the prebuild of every native build, but not in an export. */
function withRequiredVariables(config: ExpoConfig, variableNames: string[]): ExpoConfig {
  return (["ios", "android"] as const).reduce(
    (checkedConfig, platform) =>
      withDangerousMod(checkedConfig, [
        platform,
        (modConfig) => {
          const missingNames = [...variableNames, MAPS_KEY_VARIABLES[platform]].filter(
            (name) => !process.env[name],
          );
          if (missingNames.length === 0) return modConfig;
          throw new Error(
            `The ${platform} build needs ${missingNames.join(", ")}. Set each in the EAS environment, or in ${modConfig.modRequest.projectRoot}/.env.local. See docs/phone-builds.md.`,
          );
        },
      ]),
    config,
  );
}

function listPlugins(assetsDirectory: string): NonNullable<ExpoConfig["plugins"]> {
  return [
    ["expo-router", { sitemap: false }],
    [
      "expo-notifications",
      { icon: `${assetsDirectory}/notification-icon.png`, color: BRAND_COLOR },
    ],
    [
      "expo-splash-screen",
      {
        image: `${assetsDirectory}/splash-icon.png`,
        imageWidth: 160,
        backgroundColor: "#F4F6FA",
        dark: { image: `${assetsDirectory}/splash-icon-dark.png`, backgroundColor: "#0F141C" },
      },
    ],
    [
      "react-native-maps",
      {
        iosGoogleMapsApiKey: process.env[MAPS_KEY_VARIABLES.ios],
        androidGoogleMapsApiKey: process.env[MAPS_KEY_VARIABLES.android],
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Thonder uses your location to plan journeys from where you are and to show nearby stops.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // expo-location always links CMMotionActivityManager, so App Store Connect refuses a build
        // without this text (ITMS-90683).
        motionUsagePermission: "Thonder does not read your motion or fitness activity.",
      },
    ],
  ];
}

/**
 * Adds what release and development builds share to the identifiers in `config`.
 * `assetsDirectory` is relative to the Expo project.
 */
export function createPhoneConfig(
  config: ExpoConfig,
  assetsDirectory: string,
  requiredVariableNames: string[] = [],
): ExpoConfig {
  const phoneConfig: ExpoConfig = {
    ...config,
    version: packageManifest.version,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    primaryColor: BRAND_COLOR,
    icon: `${assetsDirectory}/icon.png`,
    ios: {
      ...config.ios,
      supportsTablet: true,
      icon: {
        light: `${assetsDirectory}/icon.png`,
        dark: `${assetsDirectory}/icon-dark.png`,
        tinted: `${assetsDirectory}/icon-tinted.png`,
      },
      config: { usesNonExemptEncryption: false },
      privacyManifests,
      infoPlist: {
        CFBundleDevelopmentRegion: "en-GB",
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
        // The wallet is in AsyncStorage, which iOS leaves out of backups by default.
        RCTAsyncStorageExcludeFromBackup: false,
        ...config.ios?.infoPlist,
      },
    },
    android: {
      ...config.android,
      allowBackup: true,
      adaptiveIcon: {
        foregroundImage: `${assetsDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetsDirectory}/monochrome-icon.png`,
        backgroundColor: BRAND_COLOR,
      },
      // Without it, Android may deliver a leave reminder up to an hour late.
      permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
      blockedPermissions: BLOCKED_PERMISSIONS,
    },
    plugins: [...listPlugins(assetsDirectory), ...(config.plugins ?? [])],
    experiments: { ...config.experiments, reactCompiler: true },
  };
  return withRequiredVariables(withoutRemotePush(phoneConfig), requiredVariableNames);
}

export default function createProductionConfig({ config }: ConfigContext): ExpoConfig {
  const firebase = {
    projectId: process.env.FIREBASE_PROJECT_ID,
    apiKey: process.env.FIREBASE_API_KEY,
  };
  return createPhoneConfig(
    {
      ...(config as ExpoConfig),
      experiments: { typedRoutes: true },
      extra: { ...config.extra, firebase },
    },
    "./assets",
    ["FIREBASE_PROJECT_ID", "FIREBASE_API_KEY"],
  );
}
