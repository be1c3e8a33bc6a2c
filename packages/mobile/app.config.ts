import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "app.thonder";

const config: ExpoConfig = {
  name: "Thonder",
  slug: "thonder",
  scheme: "thonder",
  platforms: ["ios", "android"],
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    // The wallet is in AsyncStorage, which iOS leaves out of backups by default.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APPLICATION_ID,
    // Without it, Android may deliver a leave reminder up to an hour late.
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    // expo-brightness declares it, but raising the brightness of one window does not need it.
    blockedPermissions: ["android.permission.WRITE_SETTINGS"],
  },
  plugins: [
    "expo-router",
    "expo-notifications",
    [
      "react-native-maps",
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Thonder uses your location to plan journeys from where you are and to show nearby stops.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
  ],
  experiments: { reactCompiler: true, typedRoutes: true },
  extra: {
    firebase: { projectId: process.env.FIREBASE_PROJECT_ID, apiKey: process.env.FIREBASE_API_KEY },
  },
};

export default config;
